/** An in-memory replacement for the parts of expo-file-system that the device adapters use. */
export const files = new Map<string, string | Uint8Array>();

export const Paths = {
  cache: { uri: 'file:///cache' },
  document: { uri: 'file:///documents' },
  basename: (uri: string) => uri.slice(uri.lastIndexOf('/') + 1),
};

class Entry {
  readonly uri: string;

  constructor(...segments: (string | { uri: string })[]) {
    this.uri = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)).join('/');
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    this.listUris().forEach((uri) => files.delete(uri));
  }

  private listUris() {
    return [...files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
}

export class Directory extends Entry {
  create() {}
}

export class File extends Entry {
  get name() {
    return Paths.basename(this.uri);
  }

  write(content: string | Uint8Array) {
    files.set(this.uri, content);
  }

  async move(destination: File) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(files.get(this.uri) ?? '');
    this.delete();
  }
}
