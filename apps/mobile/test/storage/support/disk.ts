// A phone's disk behind expo-file-system's native module, following its Swift and Kotlin. The library's own JavaScript runs on top.
import { createHash } from 'node:crypto';

const ROOTS = {
  ios: { documents: '/var/mobile/App/Documents', cache: '/var/mobile/App/Library/Caches' },
  android: { documents: '/data/user/0/app/files', cache: '/data/user/0/app/cache' },
};
export const PICKED_FOLDER = 'content://documents/tree/primary%3AScores';

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));
const nameOf = (path) => path.slice(path.lastIndexOf('/') + 1);
export const uriOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export class Disk {
  /** By path, or by URI for `content://`. */
  files = new Map();
  folders = new Set();
  /** Called before each change with its kind. Throwing cuts the change off; a write then leaves half its bytes. */
  beforeChange = (_kind, _path) => {};
  /** The most that one more write can store. */
  freeBytes = 2 ** 35;
  reads = [];
  folderToPick = PICKED_FOLDER;
  private clock = 1_800_000_000_000;

  constructor(os) {
    Object.assign(this, { os }, ROOTS[os]);
    this.folders.add(this.documents).add(this.cache);
  }

  /** APFS finds a name in either Unicode form, and iOS lists it decomposed. */
  private stored = (path) => (this.os === 'ios' ? path.normalize('NFD') : path);

  put(path, content) {
    this.files.set(this.stored(path), { bytes: Buffer.from(content), modifiedAt: ++this.clock });
  }

  delete(path) {
    this.files.delete(this.stored(path));
  }

  /** `{ name: Buffer }` of the files directly in a folder. */
  contentsOf(folder) {
    const inside = [...this.files].filter(([path]) => parentOf(path) === folder);
    return Object.fromEntries(inside.map(([path, { bytes }]) => [decodeName(path).normalize('NFC'), bytes]));
  }

  copy() {
    const contents = {
      files: new Map([...this.files].map(([path, file]) => [path, { ...file }])),
      folders: new Set(this.folders),
    };
    return Object.assign(new Disk(this.os), contents, { clock: this.clock });
  }

  private locate(uri) {
    if (uri.startsWith('content://')) return uri.replace(/\/$/, '');
    // Android hands the URI to java.net.URI.
    if (this.os === 'android' && /[[\]|^{}`"<> \\]/.test(uri)) throw new Error('Illegal character in path');
    const path = decodeURIComponent(new URL(uri).pathname).replace(/\/$/, '');
    return this.stored(path.replace(/^\/private\//, '/'));
  }

  /** The native module for one run of the app. `checkAlive` throws once that run has been killed. */
  nativeModule(checkAlive) {
    const disk = this;
    const { files, folders } = this;
    const change = (kind, path) => {
      checkAlive();
      disk.beforeChange(kind, path);
    };
    const existing = (path) => files.get(path) ?? fail(`No such file: ${path}`);

    class Entry {
      constructor(public uri) {}
      validatePath() {}
      get path() {
        checkAlive();
        return disk.locate(this.uri);
      }
    }

    class FileSystemFile extends Entry {
      get exists() {
        return files.has(this.path);
      }
      get size() {
        return files.get(this.path)?.bytes.length ?? null;
      }
      get md5() {
        return createHash('md5').update(existing(this.path).bytes).digest('hex');
      }
      info() {
        const file = files.get(this.path);
        return { exists: Boolean(file), size: file?.bytes.length, modificationTime: file?.modifiedAt };
      }
      bytesSync() {
        disk.reads.push(this.path);
        return Uint8Array.from(existing(this.path).bytes);
      }
      async bytes() {
        return this.bytesSync();
      }
      write(content) {
        const { path } = this;
        const bytes = Buffer.from(content);
        if (path.startsWith('content://')) {
          change('write', path);
          // Mode "w" need not truncate.
          return disk.put(path, Buffer.concat([bytes, existing(path).bytes.subarray(bytes.length)]));
        }
        if (!folders.has(parentOf(path))) fail(`No such folder for ${path}`);
        if (Buffer.byteLength(nameOf(path)) > 255) fail('File name too long');
        if (bytes.length > disk.freeBytes) {
          disk.put(path, bytes.subarray(0, disk.freeBytes));
          // Android hands bytes to one `FileChannel.write`, and ignores how many it took.
          if (disk.os === 'android' && typeof content !== 'string' && disk.freeBytes > 0) return;
          fail('No space left on device');
        }
        disk.put(path, bytes.subarray(0, bytes.length >> 1));
        change('write', path);
        disk.put(path, bytes);
      }
      delete() {
        existing(this.path);
        change('delete', this.path);
        files.delete(this.path);
      }
      moveSync(target) {
        const file = existing(this.path);
        if (files.has(target.path)) fail('Destination already exists');
        if (!folders.has(parentOf(target.path))) fail('Destination does not exist');
        if (Buffer.byteLength(nameOf(target.path)) > 255) fail('File name too long');
        change('move', target.path);
        files.delete(this.path);
        files.set(target.path, file);
        this.uri = target.uri;
      }
    }

    class FileSystemDirectory extends Entry {
      get exists() {
        return folders.has(this.path);
      }
      create({ intermediates, idempotent } = {}) {
        if (this.exists) return idempotent ? undefined : fail('Folder already exists');
        if (!intermediates && !folders.has(parentOf(this.path))) fail('No parent folder');
        change('create', this.path);
        for (let path = this.path; path; path = parentOf(path)) folders.add(path);
      }
      listAsRecords() {
        const { path: folder } = this;
        if (!this.exists) fail('No such folder');
        const inside = (paths) => [...paths].filter((path) => parentOf(path) === folder);
        return [
          ...inside(folders).map((path) => ({ isDirectory: true, uri: `${uriOf(path)}/` })),
          ...inside(files.keys()).map((path) => ({ isDirectory: false, uri: uriOf(path) })),
        ];
      }
      /** As a documents provider does it: a taken name gets a number. */
      createFile(name) {
        if (!this.exists) fail('file could not be created');
        let uri = `${this.path}/${encodeURIComponent(name)}`;
        for (let n = 1; files.has(uri); n++) uri = `${this.path}/${encodeURIComponent(`${name} (${n})`)}`;
        change('create', uri);
        disk.put(uri, '');
        return { uri };
      }
    }

    return {
      FileSystemFile,
      FileSystemDirectory,
      FileSystemUploadTask: class {},
      FileSystemDownloadTask: class {},
      documentDirectory: `${uriOf(this.documents)}/`,
      cacheDirectory: `${uriOf(this.cache)}/`,
      get availableDiskSpace() {
        return disk.freeBytes;
      },
      async pickDirectoryAsync() {
        if (!disk.folderToPick) fail('The file picker was cancelled by the user');
        folders.add(disk.folderToPick);
        return { uri: `${disk.folderToPick}/` };
      },
    };
  }
}

const decodeName = (path) =>
  path.startsWith('content://') ? decodeURIComponent(nameOf(path)) : nameOf(path);

function fail(message) {
  throw new Error(message);
}
