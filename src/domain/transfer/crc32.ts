/* eslint-disable no-bitwise */
const POLYNOMIAL = 0xedb88320;

let cachedTables: [Int32Array, Int32Array, Int32Array] | undefined;

/** Entry `index` is the register that results from shifting `bitCount` bits out of `index`. */
function createTable(size: number, bitCount: number): Int32Array {
  const table = new Int32Array(size);
  for (let bit = 1; bit < size; bit <<= 1) {
    let register = bit;
    for (let count = 0; count < bitCount; count++) {
      register = (register >>> 1) ^ (register & 1 ? POLYNOMIAL : 0);
    }
    // CRC is linear, so every other entry is the XOR of two earlier entries.
    for (let index = 0; index < bit; index++) {
      table[bit + index] = register ^ table[index]!;
    }
  }
  return table;
}

/**
 * Continues `crc` (0 initially) over `bytes`. Interpreted time grows with the operation count,
 * so this consumes a little-endian word per iteration through two 16-bit tables.
 */
export function updateCrc32(crc: number, bytes: Uint8Array): number {
  cachedTables ??= [
    createTable(256, 8),
    createTable(65536, 32),
    createTable(65536, 16),
  ];
  const [byteTable, lowTable, highTable] = cachedTables;
  // A word view requires an aligned offset.
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = aligned.length >>> 2;
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, wordCount);
  let register = ~crc;
  for (let index = 0; index < wordCount; index++) {
    register ^= words[index]!;
    register = lowTable[register & 0xffff]! ^ highTable[register >>> 16]!;
  }
  for (let index = wordCount * 4; index < aligned.length; index++) {
    register =
      byteTable[(register ^ aligned[index]!) & 0xff]! ^ (register >>> 8);
  }
  return ~register >>> 0;
}
