import { posix } from 'node:path';

/** An in-memory subset of expo-file-system that throws where the native module does. */
export const fileContents = new Map<string, string | Uint8Array>();
const directoryUris = new Set<string>();

export const Paths = { cache: 'file:///cache', document: 'file:///documents' };

export function resetFileSystem(): void {
  fileContents.clear();
  directoryUris.clear();
}

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return [...directoryUris].some((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directoryUris.add(this.uri);
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const collection of [fileContents, directoryUris]) {
      for (const uri of collection.keys()) {
        if (`${uri}/`.startsWith(`${this.uri}/`)) collection.delete(uri);
      }
    }
  }
}

export class File extends Entry {
  type = '';

  get exists(): boolean {
    return fileContents.has(this.uri);
  }

  get name(): string {
    return posix.basename(this.uri);
  }

  get extension(): string {
    return posix.extname(this.uri);
  }

  get size(): number {
    return fileContents.get(this.uri)?.length ?? 0;
  }

  get parentDirectory(): Directory {
    return new Directory(posix.dirname(this.uri));
  }

  create({ intermediates = false, overwrite = false } = {}): void {
    if (intermediates) this.parentDirectory.create({ idempotent: true });
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent directory`);
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(content: string | Uint8Array): void {
    fileContents.set(this.uri, content);
  }

  textSync(): string {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return String(fileContents.get(this.uri));
  }

  delete(): void {
    if (!fileContents.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  async copy(destination: File, options?: { overwrite: boolean }): Promise<void> {
    destination.create(options);
    destination.write(this.textSync());
  }

  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
  }
}
