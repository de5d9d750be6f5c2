// Stands in for expo-file-system's File, Directory and Paths, which its Jest preset leaves out.
export const files = new Map();
export const reads = [];

export const Paths = { cache: 'file:///cache' };

export class File {
  constructor(...parts) {
    this.uri = parts.join('/');
  }

  get size() {
    return files.get(this.uri).length;
  }

  async bytes() {
    reads.push(this.uri);
    return new Uint8Array(files.get(this.uri));
  }

  create({ overwrite } = {}) {
    if (files.has(this.uri) && !overwrite) throw new Error('The file exists');
    files.set(this.uri, Buffer.alloc(0));
  }

  write(text) {
    files.set(this.uri, Buffer.from(text));
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error('No such file');
  }
}

export class Directory {
  constructor(...parts) {
    this.contents = () => [...files.keys()].filter((uri) => uri.startsWith(`${parts.join('/')}/`));
  }

  get exists() {
    return this.contents().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error('No such directory');
    for (const uri of this.contents()) files.delete(uri);
  }
}
