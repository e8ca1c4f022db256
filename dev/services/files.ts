import type { Files } from '../../src/services/files';

function chooseBrowserFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Picks with the browser's file dialog and shares by downloading. */
export const files: Files = {
  async pickFile() {
    const file = await chooseBrowserFile();
    return (
      file && {
        name: file.name,
        size: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(
            await file.slice(offset, offset + length).arrayBuffer(),
          ),
        close: async () => {},
      }
    );
  },
  async createFile(name, mimeType) {
    const chunks: BlobPart[] = [];
    return {
      async appendBytes(bytes) {
        chunks.push(new Uint8Array(bytes));
      },
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
        link.download = name;
        link.click();
        return true;
      },
      async discard() {
        chunks.length = 0;
      },
    };
  },
};
