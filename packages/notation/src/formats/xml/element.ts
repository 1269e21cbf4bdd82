// An element that the first pass has found: where it lies in the text, and its attributes.
import type { SharedAttributes } from './attributes';
import type { Attributes } from './parse';

const NO_CHILDREN: readonly Outline[] = [];

/** In `<a/>`, the content starts and ends at the element's end. */
export class Outline {
  contentEnd: number;
  end: number;
  /** Only those that were asked for. */
  children = NO_CHILDREN;

  constructor(
    readonly name: string,
    readonly start: number,
    readonly contentStart: number,
    private readonly leadingId: string | undefined,
    private readonly shared: SharedAttributes,
  ) {
    this.contentEnd = this.end = contentStart;
  }

  /** One object for the elements that differ only in their id, which is therefore to be read from `id`. */
  get attributes(): Attributes {
    return this.shared.values;
  }

  get id(): string | undefined {
    return this.leadingId ?? this.attributes.id;
  }

  add(child: Outline): void {
    if (this.children === NO_CHILDREN) this.children = [child];
    else (this.children as Outline[]).push(child);
  }
}

export function childOutlines(parent: Outline, name: string): Outline[] {
  return parent.children.filter((child) => child.name === name);
}
