import { Zip, ZipDeflate, zipSync } from 'fflate';

import {
  buildPaprikaFile,
  createTestLibrary,
  encodeBase64,
  encodeJson,
} from '../../../test/builders/transfer';
import { MAX_RETAINED_LENGTH } from './imageReaders';

/** Level 0 gives a deflate stream at no cost. */
function deflateArchive(bytes: Uint8Array): Uint8Array {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('Export.melarecipes', { level: 0 });
  zip.add(entry);
  entry.push(bytes, true);
  zip.end();
  return Buffer.concat(chunks);
}

it('reads a nested archive whose photos exceed the retention budget and the inflate window', async () => {
  const photoLength = MAX_RETAINED_LENGTH / 4;
  const titles = ['a', 'b', 'c', 'd'];
  const entries = titles.map(title => [
    `${title}.melarecipe`,
    encodeJson({
      title,
      ingredients: '1 egg',
      images: [encodeBase64(title.repeat(photoLength))],
    }),
  ]);
  const library = createTestLibrary();
  await library.importBytes(
    deflateArchive(zipSync(Object.fromEntries(entries), { level: 0 })),
  );
  const intactTitles = library.data.recipes
    .filter(
      recipe =>
        library.readImageText(recipe.photoName) ===
        recipe.title.repeat(photoLength),
    )
    .map(recipe => recipe.title);
  expect(intactTitles).toEqual(titles);
});

it('reads a ZIP64 archive', async () => {
  const images = Array.from({ length: 2 ** 16 }, (_, index) => [
    `${index}.jpg`,
    new Uint8Array(0),
  ]);
  const bytes = zipSync(
    { ...Object.fromEntries(images), 'a.paprikarecipe': buildPaprikaFile() },
    { level: 0 },
  );
  expect(
    (await createTestLibrary().importBytes(bytes)).result.recipeCount,
  ).toBe(1);
});
