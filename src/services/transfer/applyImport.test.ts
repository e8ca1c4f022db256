import { strToU8 } from 'fflate';

import { generateRecipes } from '../../../test/builders/library';
import { createTestLibrary } from '../../../test/builders/transfer';

describe('an interrupted restore', () => {
  async function createLargeBackup() {
    const recipes = generateRecipes(120).map(recipe => ({
      ...recipe,
      photoName: `${recipe.id}.jpg`,
    }));
    const source = createTestLibrary({ recipes });
    recipes.forEach(recipe =>
      source.imageStore.images.set(recipe.photoName, strToU8(recipe.id)),
    );
    return { source, bytes: await source.createBackupBytes() };
  }

  it('keeps whole recipes on Cancel, and a second restore adds the rest', async () => {
    const { source, bytes } = await createLargeBackup();
    const target = createTestLibrary();
    const controller = new AbortController();
    const { result } = await target.importBytes(bytes, {
      signal: controller.signal,
      onProgress: fraction => fraction > 0.6 && controller.abort(),
    });
    expect(result).toMatchObject({ status: 'cancelled', recipeCount: 50 });
    expect(target.imageStore.images.size).toBe(50);
    await target.importBytes(bytes);
    expect(target.getComparableData()).toEqual(source.getComparableData());
  });

  it('deletes the images of an unfinished batch when the disk is full', async () => {
    const { bytes } = await createLargeBackup();
    const library = createTestLibrary();
    const { writeImage, images } = library.imageStore;
    library.imageStore.writeImage = image =>
      images.size < 10
        ? writeImage(image)
        : Promise.reject(new Error('ENOSPC'));
    expect((await library.importBytes(bytes)).result).toMatchObject({
      status: 'failed',
      recipeCount: 0,
    });
    expect(images.size).toBe(0);
  });

  it('stops when addBatch rejects, and keeps the images of that batch', async () => {
    const { bytes } = await createLargeBackup();
    const library = createTestLibrary();
    library.target.addBatch = () => Promise.reject(new Error('ENOSPC'));
    expect((await library.importBytes(bytes)).result.status).toBe('failed');
    expect(library.imageStore.images.size).toBe(50);
  });
});
