import type { ImageStore } from './images';

/** Tries every name and never rejects: the next launch purges any image that nothing references. */
export async function deleteImages(
  names: readonly string[],
  imageStore: Pick<ImageStore, 'deleteImage'>,
): Promise<void> {
  await Promise.allSettled(names.map(name => imageStore.deleteImage(name)));
}
