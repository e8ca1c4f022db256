import { createStore, del, entries, get, set } from 'idb-keyval';

import type { ImageStore } from '../../src/services/images';
import { drawDishPhoto } from '../samples/images';

const blobStore = createStore('suppertide-images', 'images');

export async function createImageStore(): Promise<ImageStore> {
  const storedBlobs = await entries<string, Blob>(blobStore);
  const uris = new Map(
    storedBlobs.map(([name, blob]) => [name, URL.createObjectURL(blob)]),
  );

  async function addBlob(blob: Blob) {
    const name = `${crypto.randomUUID()}.jpg`;
    await set(name, blob, blobStore);
    uris.set(name, URL.createObjectURL(blob));
    return name;
  }

  const copyImage = async (uri: string) =>
    addBlob(await (await fetch(uri)).blob());

  return {
    copyImage,
    getUri: name => uris.get(name) ?? '',
    downloadImage: () => copyImage(drawDishPhoto().uri),
    writeImage: bytes => addBlob(new Blob([new Uint8Array(bytes)])),
    async readImage(name) {
      const blob = await get<Blob>(name, blobStore);
      if (!blob) {
        throw new Error(`Image "${name}" does not exist`);
      }
      return new Uint8Array(await blob.arrayBuffer());
    },
    async deleteImage(name) {
      uris.delete(name);
      await del(name, blobStore);
    },
    listImages: async () => [...uris.keys()],
  };
}
