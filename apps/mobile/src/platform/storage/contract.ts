// What the app needs from a place that keeps files. A write that is cut off leaves the old content or the new.
export interface StoredFile {
  readonly name: string;
  readonly size: number;
  /** Milliseconds since 1970. */
  readonly modifiedAt: number;
}

/** Changes whenever the file does. */
export const stampOf = ({ size, modifiedAt }: StoredFile): string => `${size}:${modifiedAt}`;

/** The library's `.musil` files. */
export interface ScoreStore {
  list(): Promise<StoredFile[]>;
  /** The file's text, in whichever encoding it declares. Rejects if there is no such file. */
  read(name: string): Promise<string>;
  /** Null if there is no such file. */
  readBytes(name: string): Promise<Uint8Array | null>;
  /** Text is stored as UTF-8. */
  write(name: string, content: string | Uint8Array): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /** Rejects if `from` is missing or `to` exists. */
  rename(from: string, to: string): Promise<void>;
}

/** Drafts and the library's index, out of the user's sight. Writes take effect in the order of the calls. */
export interface PrivateStore {
  keys(): Promise<string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}
