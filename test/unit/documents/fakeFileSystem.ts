import { posix } from 'node:path';

import { jest } from '@jest/globals';

/** Each file's text by its URI. */
export const disk = new Map<string, string>();

type Part = string | { uri: string };

class Entry {
  readonly uri: string;
  readonly name: string;

  constructor(...parts: Part[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    this.name = posix.basename(this.uri);
  }
  private get uris() {
    return [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.uris.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error('Nothing to delete');
    this.uris.forEach((uri) => disk.delete(uri));
  }
}

export class File extends Entry {
  write(content: string | Uint8Array) {
    disk.set(this.uri, Buffer.from(content).toString());
  }
  async bytes() {
    return Buffer.from(disk.get(this.uri)!);
  }
  async base64() {
    return (await this.bytes()).toString('base64');
  }
  async move(to: File) {
    if (to.exists) throw new Error('Destination already exists');
    to.write(await this.bytes());
    this.delete();
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<() => Promise<Directory>>();

  create() {}
  createFile(name: string) {
    const file = new File(this, name);
    if (file.exists) throw new Error('File already exists');
    return file;
  }
}

export const Paths = { cache: new Directory('file:///cache'), parse: ({ uri }: File) => posix.parse(uri) };
