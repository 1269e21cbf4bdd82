// A folder on the phone whose files are replaced whole or not at all. expo-file-system's own write is neither.
import { Directory, File } from 'expo-file-system';
import { writeWhole } from '../writeWhole';

export class SafeFolder {
  private readonly previousVersions: Directory;
  private needsRecovery = true;

  /** `scratch` is this folder's alone, and on the same volume, so that a move is a rename. */
  constructor(
    private readonly folder: Directory,
    private readonly scratch: Directory,
  ) {
    this.previousVersions = new Directory(scratch, 'previous');
  }

  files(): File[] {
    this.recover();
    return this.folder.exists ? this.folder.list().filter((entry) => entry instanceof File) : [];
  }

  file(name: string): File {
    this.recover();
    return new File(this.folder, name);
  }

  write(name: string, content: string | Uint8Array): void {
    const replacing = this.file(name).exists;
    for (const directory of [this.folder, this.previousVersions]) {
      directory.create({ intermediates: true, idempotent: true });
    }
    // A move changes the `File` that it is called on, so each step names its files afresh.
    this.needsRecovery = true;
    try {
      writeWhole(this.unfinished(), content);
      if (replacing) new File(this.folder, name).moveSync(new File(this.previousVersions, name));
      this.unfinished().moveSync(new File(this.folder, name));
    } finally {
      try {
        this.recover();
      } catch {
        // Tidying is no part of the write's outcome, and the next operation tries it again.
      }
    }
  }

  remove(name: string): void {
    const file = this.file(name);
    if (file.exists) file.delete();
  }

  private unfinished(): File {
    return new File(this.scratch, 'unfinished');
  }

  /** Puts back each file that was moved aside and not replaced, and clears away the rest. */
  private recover(): void {
    if (!this.needsRecovery) return;
    for (const previous of this.previousVersions.exists ? this.previousVersions.list() : []) {
      const current = new File(this.folder, previous.name);
      if (current.exists) previous.delete();
      else previous.moveSync(current);
    }
    if (this.unfinished().exists) this.unfinished().delete();
    this.needsRecovery = false;
  }
}
