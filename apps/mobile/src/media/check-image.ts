import { toUtf8 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { imageKindOf } from '@waxwing/shared/media/image-kind';

const JPEG_MARKER = 0xff;
const JPEG_SCAN = 0xda;
const JPEG_END = Uint8Array.of(JPEG_MARKER, 0xd9);
const PNG_END = toUtf8('IEND');

/** Searches backwards, because a camera may append more, such as the film of a motion photo. */
function hasAfter(file: Uint8Array, start: number, mark: Uint8Array) {
  for (let at = file.length - mark.length; at >= start; at--) {
    if (file[at] === mark[0] && mark.every((byte, offset) => file[at + offset] === byte))
      return true;
  }
  return false;
}

/** Skips the headers, whose thumbnail has an end mark of its own. */
function startOfScan(jpeg: Uint8Array) {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  let at = 2;
  while (at + 4 <= jpeg.length && jpeg[at] === JPEG_MARKER && jpeg[at + 1] !== JPEG_SCAN) {
    at += jpeg[at + 1] === JPEG_MARKER ? 1 : 2 + view.getUint16(at + 2);
  }
  return at;
}

/** A decoder would quietly paint the missing end of a file grey. */
export function checkImage(file: Uint8Array) {
  const kind = imageKindOf(file);
  if (!kind) throw new Refusal('NOT_AN_IMAGE');
  const isCutOff =
    (kind === 'jpeg' && !hasAfter(file, startOfScan(file), JPEG_END)) ||
    (kind === 'png' && !hasAfter(file, 0, PNG_END));
  if (isCutOff) throw new Refusal('IMAGE_DAMAGED');
}
