import { readImageSize } from './imageSize';

it.each([
  [
    'a PNG',
    '89504e470d0a1a0a0000000d49484452000002800000 01e0',
    { width: 640, height: 480 },
  ],
  [
    'a JPEG',
    'ffd8 ffe000040000 ffc2001108 01e0 0280 03000000000000',
    { width: 640, height: 480 },
  ],
  ['a JPEG without a frame', `ffd8 ffe1ffff ${'00'.repeat(20)}`, null],
  ['another format', '00'.repeat(30), null],
])('reads the size of %s', (_, hex, expected) => {
  expect(readImageSize(Buffer.from(hex.replaceAll(' ', ''), 'hex'))).toEqual(
    expected,
  );
});
