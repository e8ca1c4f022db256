export interface ReadableFile {
  name: string;
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Releases the handle and deletes any temporary copy. */
  close(): Promise<void>;
}

export interface WritableFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Closes the file and opens the share sheet. Resolves to false when the cook cancels. */
  share(): Promise<boolean>;
  /** Closes and deletes the file. */
  discard(): Promise<void>;
}

export interface Files {
  /** Resolves to null when the cook cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /** Creates a file in the cache directory. */
  createFile(name: string, mimeType: string): Promise<WritableFile>;
}
