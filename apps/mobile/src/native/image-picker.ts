import { Refusal } from '@waxwing/shared/errors';
import { checkFileSize } from '@waxwing/shared/media/file-size';
import type * as Picker from 'react-native-image-picker';
import type { ImagePicker, ImageRequest } from '../media/parts';
import type { Scratch } from './scratch';

export function createImagePicker(picker: typeof Picker, scratch: Scratch): ImagePicker {
  async function launch({ source, limit, longestSide }: ImageRequest) {
    // Any quality below 1 makes both systems turn HEIC into JPEG.
    const options = {
      mediaType: 'photo',
      maxWidth: longestSide,
      maxHeight: longestSide,
      quality: 0.9,
    } as const;
    const { errorCode, assets = [] } = await (source === 'camera'
      ? picker.launchCamera(options)
      : picker.launchImageLibrary({ ...options, selectionLimit: limit }));
    if (errorCode) throw new Refusal(source === 'camera' ? 'CAMERA_UNAVAILABLE' : 'NOT_AN_IMAGE');
    return assets;
  }

  async function read({ uri, fileSize }: Picker.Asset) {
    // iOS names a file even for what it could not decode, and writes none.
    if (!uri || !fileSize) throw new Refusal('IMAGE_DAMAGED');
    checkFileSize(fileSize);
    return scratch.read(uri);
  }

  return {
    async pick(request) {
      try {
        return await Promise.all((await launch(request)).map(read));
      } finally {
        await scratch.sweepPicked();
      }
    },
  };
}
