import {
  AlphaType,
  ColorType,
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia';
import type { NewImage } from '@waxwing/client/media/media';
import { toBase64 } from '@waxwing/shared/bytes';
import { Refusal } from '@waxwing/shared/errors';
import { MAX_IMAGE_MEGAPIXELS } from '@waxwing/shared/media/limits';
import { rgbaToThumbHash } from 'thumbhash';
import { checkImage } from './check-image';

// Whatever image leaves the phone is drawn afresh from its pixels. No metadata of any kind, known
// or not, survives that, and Skia turns the pixels upright as it decodes them.

/** Sharp on any phone when zoomed a little, at about half a megabyte. */
export const PHOTO_SIDE = 2048;

/** Sharp at the largest size that an avatar is shown in. */
const AVATAR_SIDE = 320;
const PLACEHOLDER_SIDE = 32;
const JPEG_QUALITY = 80;

const whole = (image: SkImage) => Skia.XYWHRect(0, 0, image.width(), image.height());

/** Skia's memory is not the garbage collector's to free in time. */
function withDisposal<Held extends { dispose: () => void }, Result>(
  held: Held | null,
  work: (held: Held) => Result,
) {
  if (!held) throw new Refusal('IMAGE_DAMAGED');
  try {
    return work(held);
  } finally {
    held.dispose();
  }
}

function pixelsOf(image: SkImage, width: number, height: number) {
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image.readPixels(0, 0, format);
  if (!pixels) throw new Refusal('IMAGE_DAMAGED');
  return pixels;
}

function withDecoded<Result>(file: Uint8Array, work: (image: SkImage) => Result) {
  checkImage(file);
  return withDisposal(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(file)), (image) => {
    if (image.width() * image.height() > MAX_IMAGE_MEGAPIXELS * 1e6)
      throw new Refusal('IMAGE_TOO_LARGE');
    // Only the header has been read so far, and drawing would not report a failure.
    pixelsOf(image, 1, 1);
    return work(image);
  });
}

function withScaled<Result>(
  image: SkImage,
  area: SkRect,
  longestSide: number,
  work: (scaled: SkImage) => Result,
) {
  const scale = Math.min(1, longestSide / Math.max(area.width, area.height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  const target = Skia.XYWHRect(0, 0, scaled(area.width), scaled(area.height));
  return withDisposal(Skia.Surface.Make(target.width, target.height), (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImageRectOptions(image, area, target, FilterMode.Linear, MipmapMode.Linear);
    return withDisposal(surface.makeImageSnapshot(), work);
  });
}

const toJpeg = (image: SkImage) => image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);

function toThumbHash(image: SkImage) {
  const { width, height } = whole(image);
  return toBase64(rgbaToThumbHash(width, height, pixelsOf(image, width, height)));
}

/** For a chat, and for any other picture that is sent as it looks, such as a screenshot. */
export const redrawPhoto = (file: Uint8Array): NewImage =>
  withDecoded(file, (original) =>
    withScaled(original, whole(original), PHOTO_SIDE, (photo) => ({
      bytes: toJpeg(photo),
      width: photo.width(),
      height: photo.height(),
      placeholder: withScaled(photo, whole(photo), PLACEHOLDER_SIDE, toThumbHash),
    })),
  );

export const redrawAvatar = (file: Uint8Array) =>
  withDecoded(file, (original) => {
    const { width, height } = whole(original);
    const side = Math.min(width, height);
    const middle = Skia.XYWHRect((width - side) / 2, (height - side) / 2, side, side);
    return withScaled(original, middle, AVATAR_SIDE, toJpeg);
  });
