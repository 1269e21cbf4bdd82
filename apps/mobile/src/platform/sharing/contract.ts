// A file on its way to another app.
export interface OutgoingFile {
  /** Already safe as a file name. */
  readonly name: string;
  readonly mimeType: string;
  /** Text is written as UTF-8. */
  readonly content: string | Uint8Array;
}
