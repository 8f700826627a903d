import { Refusal } from '../errors';
import { MAX_ATTACHMENT_BYTES } from './limits';

export function checkFileSize(byteCount: number) {
  if (byteCount > MAX_ATTACHMENT_BYTES) throw new Refusal('FILE_TOO_LARGE');
}
