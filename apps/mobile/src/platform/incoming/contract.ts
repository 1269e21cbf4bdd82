// A file from outside the app: shared, dropped or picked.
export interface IncomingFile {
  /** Empty if the sender gives none. */
  readonly name: string;
  /** Set if it is one of the library's own files, which iOS shows in Files. */
  readonly nameInLibrary?: string;
  /** Asked before reading, so that a huge file is never loaded. */
  size(): number;
  bytes(): Promise<Uint8Array>;
  /** Called when the app is done with the file. Deletes the system's copy, and never the user's own file. */
  release(): void;
}
