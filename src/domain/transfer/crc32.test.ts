import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { updateCrc32 } from './crc32';

it('matches zlib for any split and alignment', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 200 }),
      fc.nat(9),
      (bytes, splitIndex) => {
        const gzip = gzipSync(bytes);
        const headCrc = updateCrc32(0, bytes.subarray(0, splitIndex));
        expect(updateCrc32(headCrc, bytes.subarray(splitIndex))).toBe(
          gzip.readUInt32LE(gzip.length - 8),
        );
      },
    ),
  );
});
