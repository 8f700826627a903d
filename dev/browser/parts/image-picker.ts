import type { ImagePicker, ImageRequest } from '@waxwing/mobile/media/parts';
import { checkFileSize } from '@waxwing/shared/media/file-size';

function chooseFiles({ source, limit }: ImageRequest) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: limit > 1 });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])].slice(0, limit));
    input.click();
  });
}

export const imagePicker: ImagePicker = {
  async pick(request) {
    const files = await chooseFiles(request);
    for (const file of files) checkFileSize(file.size);
    return Promise.all(files.map(async (file) => new Uint8Array(await file.arrayBuffer())));
  },
};
