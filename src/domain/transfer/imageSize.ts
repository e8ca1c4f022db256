import type { SourceImage } from '../recipe/types';

type ImageSize = Pick<SourceImage, 'width' | 'height'>;

const PNG_SIGNATURE = 0x89504e47;
const JPEG_SIGNATURE = 0xffd8;
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

function readJpegSize(view: DataView): ImageSize | null {
  let offset = 2;
  while (offset + 9 <= view.byteLength && view.getUint8(offset) === 0xff) {
    if (JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) {
      return {
        height: view.getUint16(offset + 5),
        width: view.getUint16(offset + 7),
      };
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

/** Null unless `bytes` is a PNG or a JPEG. */
export function readImageSize(bytes: Uint8Array): ImageSize | null {
  if (bytes.length < 24) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let size: ImageSize | null = null;
  if (view.getUint32(0) === PNG_SIGNATURE) {
    size = { width: view.getUint32(16), height: view.getUint32(20) };
  } else if (view.getUint16(0) === JPEG_SIGNATURE) {
    size = readJpegSize(view);
  }
  return size?.width && size.height ? size : null;
}
