// An in-memory expo-file-system that throws where the native module does. Use it as a `jest.mock` factory.

type PathPart = string | { uri: string };

export const contentsByUri = new Map<string, number[]>();
const directoryUris = new Set<string>();

beforeEach(() => {
  contentsByUri.clear();
  directoryUris.clear();
  File.downloadFileAsync.mockReset();
});

const joinPath = (parts: PathPart[]) =>
  parts
    .map(part =>
      (typeof part === 'string' ? part : part.uri).replace(/\/$/, ''),
    )
    .join('/');

function assertState(isValid: boolean, message: string) {
  if (!isValid) {
    throw new Error(message);
  }
}

export const Paths = {
  document: 'file:///documents/',
  cache: 'file:///cache/',
};
export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export class File {
  static downloadFileAsync = jest.fn();
  uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinPath(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return contentsByUri.has(this.uri);
  }
  get size() {
    return this.getContents().length;
  }
  private getContents() {
    assertState(this.exists, `${this.uri} does not exist`);
    return contentsByUri.get(this.uri)!;
  }
  create() {
    assertState(!this.exists, `${this.uri} already exists`);
    this.write([]);
  }
  write(bytes: Iterable<number>) {
    assertState(
      directoryUris.has(this.uri.replace(/[^/]+$/, '')),
      `${this.uri} has no parent directory`,
    );
    contentsByUri.set(this.uri, [...bytes]);
  }
  async bytes() {
    return Uint8Array.from(this.getContents());
  }
  async copy(destination: File) {
    destination.write(this.getContents());
  }
  delete() {
    assertState(contentsByUri.delete(this.uri), `${this.uri} does not exist`);
  }
  open() {
    const contents = this.getContents();
    let isOpen = true;
    const assertOpen = () => assertState(isOpen, 'The handle is closed');
    return {
      offset: 0,
      readBytes(length: number) {
        assertOpen();
        return Uint8Array.from(
          contents.slice(this.offset, this.offset + length),
        );
      },
      writeBytes(bytes: Uint8Array) {
        assertOpen();
        contents.push(...bytes);
      },
      close() {
        assertOpen();
        isOpen = false;
      },
    };
  }
}

export class Directory {
  uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = `${joinPath(parts)}/`;
  }
  get exists() {
    return directoryUris.has(this.uri);
  }
  create({ idempotent = false } = {}) {
    assertState(idempotent || !this.exists, `${this.uri} already exists`);
    directoryUris.add(this.uri);
  }
  list() {
    assertState(this.exists, `${this.uri} does not exist`);
    return [...contentsByUri.keys()]
      .filter(uri => uri.startsWith(this.uri))
      .map(uri => new File(uri));
  }
  delete() {
    this.list().forEach(file => file.delete());
    directoryUris.delete(this.uri);
  }
}
