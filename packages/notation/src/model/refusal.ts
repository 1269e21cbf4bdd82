/** An edit or a file that the app declines. The message is Japanese, names the cause and is shown to the user. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
}
