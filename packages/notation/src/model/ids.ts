// The random prefix keeps new ids apart from those that a file already holds.
const prefix = Math.random().toString(36).slice(2, 8);
let issued = 0;

export function newEventId(): string {
  return `n${prefix}${(issued++).toString(36)}`;
}
