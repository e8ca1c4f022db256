import type { ImageStore } from '../../src/services/images';

export interface FakeImageStore extends ImageStore {
  images: Map<string, Uint8Array>;
}

export function createFakeImageStore(): FakeImageStore {
  const images = new Map<string, Uint8Array>();
  let imageCount = 0;

  async function writeImage(bytes: Uint8Array) {
    imageCount += 1;
    const name = `image-${imageCount}.jpg`;
    images.set(name, bytes);
    return name;
  }

  return {
    images,
    writeImage,
    getUri: name => `file:///images/${name}`,
    copyImage: uri => writeImage(Buffer.from(uri)),
    downloadImage: url => writeImage(Buffer.from(url)),
    async readImage(name) {
      const bytes = images.get(name);
      if (!bytes) {
        throw new Error(`Image "${name}" does not exist`);
      }
      return bytes;
    },
    async deleteImage(name) {
      images.delete(name);
    },
    listImages: async () => [...images.keys()],
  };
}
