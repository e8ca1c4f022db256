import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestLibrary } from '../../../test/builders/transfer';
import expectedData from '../../../test/fixtures/backup-v1.expected.json';

// The fixture is never regenerated: it stands for the backups that cooks already have.
it('restores a version 1 backup', async () => {
  const library = createTestLibrary();
  const { preview } = await library.importBytes(
    readFileSync(join(__dirname, '../../../test/fixtures/backup-v1.zip')),
  );
  expect(preview.unreadableEntries).toEqual([]);
  expect(library.getComparableData()).toMatchObject(expectedData);
});
