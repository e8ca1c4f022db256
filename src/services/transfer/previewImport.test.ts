import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { gzipSync, strToU8, zipSync } from 'fflate';

import { createTestId } from '../../../test/builders/recipe';
import {
  buildPaprikaFile,
  createTestLibrary,
  encodeJson,
} from '../../../test/builders/transfer';
import { createFakeReadableFile } from '../../../test/fakes/files';
import {
  MAX_ARCHIVE_BYTES,
  MAX_RECIPE_LINE_COUNT,
  MAX_TEXT_LENGTH,
} from '../../domain/limits';
import { previewImport } from '.';

const EXPORT = zipSync({ 'Soup.paprikarecipe': buildPaprikaFile() });
const FIELD_OFFSETS = { flags: 8, size: 24 };

function patchFirstRecord(
  zip: Uint8Array,
  field: keyof typeof FIELD_OFFSETS,
  value: number,
) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(
    value,
    bytes.indexOf('PK\x01\x02') + FIELD_OFFSETS[field],
  );
  return bytes;
}

function patchGzipSize(gzip: Uint8Array, size: number) {
  const bytes = Buffer.from(gzip);
  bytes.writeUInt32LE(size, bytes.length - 4);
  return bytes;
}

const SPACES = new Uint8Array(2_000_000).fill(32);

describe('previewImport', () => {
  it.each([
    ['plain text', 'unsupported', strToU8('Dear diary')],
    [
      'unrelated JSON',
      'unsupported',
      encodeJson({ name: 'package', version: 1 }),
    ],
    ['an archive of photos', 'unsupported', zipSync({ 'a.jpg': strToU8('x') })],
    ['an empty archive', 'unsupported', zipSync({})],
    [
      'an archive three levels deep',
      'unsupported',
      zipSync({ 'a.zip': zipSync({ 'b.zip': EXPORT }) }),
    ],
    ['an empty file', 'damaged', new Uint8Array(0)],
    ['truncated JSON', 'damaged', strToU8('{"title": "So')],
    ['a truncated archive', 'damaged', EXPORT.subarray(0, -30)],
    ['a truncated gzip file', 'damaged', buildPaprikaFile().subarray(0, -20)],
    [
      'an entry larger than it declares',
      'damaged',
      patchFirstRecord(zipSync({ 'a.json': SPACES }), 'size', 100),
    ],
    [
      'a gzip file larger than it declares',
      'damaged',
      patchGzipSize(gzipSync(SPACES), 100),
    ],
    ['an encrypted archive', 'encrypted', patchFirstRecord(EXPORT, 'flags', 1)],
    [
      'an extreme compression ratio',
      'tooLarge',
      patchFirstRecord(EXPORT, 'size', 2 ** 31),
    ],
    [
      'too many lines',
      'tooLarge',
      buildPaprikaFile({
        ingredients: '1 egg\n'.repeat(MAX_RECIPE_LINE_COUNT),
      }),
    ],
    [
      'too much text',
      'tooLarge',
      buildPaprikaFile({ directions: 'a'.repeat(MAX_TEXT_LENGTH + 1) }),
    ],
  ])('refuses %s as %s', async (_, reason, bytes) => {
    expect(await createTestLibrary().previewBytes(bytes)).toMatchObject({
      status: 'refused',
      reason,
    });
  });

  it('refuses an oversize file without reading it', async () => {
    const file = {
      name: 'a.zip',
      size: MAX_ARCHIVE_BYTES + 1,
      readBytes: jest.fn(),
      close: jest.fn(),
    };
    const result = await previewImport(file, createTestLibrary().data, {
      now: 0,
      createId: createTestId,
    });
    expect(result).toMatchObject({ reason: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('names unreadable entries beside the readable ones', async () => {
    const bytes = zipSync({
      'a.crumb': strToU8('{'),
      'b.pdf': strToU8('%PDF'),
      'c.zip': strToU8('PK'),
      'd.paprikarecipes': EXPORT,
    });
    expect(await createTestLibrary().previewBytes(bytes)).toMatchObject({
      recipes: [{ recipe: { title: 'Leek Soup' } }],
      unreadableEntries: [
        { name: 'a.crumb', reason: 'damaged' },
        { name: 'b.pdf', reason: 'unsupported' },
        { name: 'c.zip', reason: 'damaged' },
      ],
    });
  });

  it('reads neither the whole archive nor its images', async () => {
    const bytes = zipSync(
      {
        'a.jpg': randomBytes(2_000_000),
        'a.paprikarecipe': buildPaprikaFile(),
      },
      { level: 0 },
    );
    const file = createFakeReadableFile('a.zip', bytes);
    const readBytes = jest.spyOn(file, 'readBytes');
    await previewImport(file, createTestLibrary().data, {
      now: 0,
      createId: createTestId,
    });
    expect(
      readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0),
    ).toBeLessThan(100_000);
  });

  it('reports ascending progress across a nested archive', async () => {
    const entries = ['a', 'b', 'c'].map(name => [
      `${name}.paprikarecipe`,
      buildPaprikaFile({ name }),
    ]);
    const fractions: number[] = [];
    await createTestLibrary().previewBytes(
      zipSync({ 'a.zip': zipSync(Object.fromEntries(entries)) }),
      { onProgress: fraction => fractions.push(fraction) },
    );
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions).toHaveLength(4);
    expect(fractions.at(-1)).toBe(1);
  });

  it('yields to the event loop, so that a timer can cancel it', async () => {
    let now = 0;
    const dateSpy = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => (now += 100));
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    const result = await createTestLibrary().previewBytes(EXPORT, {
      signal: controller.signal,
    });
    dateSpy.mockRestore();
    expect(result).toMatchObject({ status: 'refused', reason: 'cancelled' });
  });

  it('never reads a changed byte as another recipe', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(EXPORT.length - 1),
        fc.nat(255),
        async (index, value) => {
          const bytes = new Uint8Array(EXPORT);
          bytes[index] = value;
          const result = await createTestLibrary().previewBytes(bytes);
          const outcome =
            result.status === 'ready'
              ? result.recipes[0]?.recipe.ingredients
                  .map(line => line.text)
                  .join()
              : 'refused';
          expect(['refused', '2 leeks,1 l stock']).toContain(outcome);
        },
      ),
    ));
});
