// The ScoreStore as a map, which can be set to fail its writes.
import './withoutNodeBuffer';
import { decodeXml } from '@shafu/notation/formats/xml';

export class MemoryScoreStore {
  writeError = null;
  private files = new Map();
  private clock = 0;

  async list() {
    return [...this.files].map(([name, { bytes, modifiedAt }]) => ({ name, size: bytes.length, modifiedAt }));
  }
  async read(name) {
    return decodeXml(this.files.get(name).bytes);
  }
  async readBytes(name) {
    return this.files.get(name)?.bytes ?? null;
  }
  async write(name, content) {
    if (this.writeError) throw this.writeError;
    this.files.set(name, { bytes: Uint8Array.from(Buffer.from(content)), modifiedAt: ++this.clock });
  }
  async remove(name) {
    this.files.delete(name);
  }
  async rename(from, to) {
    if (!this.files.has(from) || this.files.has(to)) throw new Error('Cannot rename');
    this.files.set(to, this.files.get(from));
    this.files.delete(from);
  }
}
