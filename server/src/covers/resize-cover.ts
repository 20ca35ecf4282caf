import sharp from 'sharp';
import {BadRequestError} from '../common/errors.js';
import type {CoverSize} from '../domain/covers.js';

/** sharp also decodes SVG and TIFF, which no camera or publisher supplies as a cover. */
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
/** Admits a 50-megapixel photo and refuses a decompression bomb. */
const MAX_PIXEL_COUNT = 52_000_000;

const DIMENSIONS: Record<CoverSize, {width: number; height: number}> = {
  small: {width: 240, height: 360},
  large: {width: 800, height: 1200},
};

/** Returns `bytes` as an upright JPEG in each size, without metadata such as the photo's location. */
export async function resizeCover(bytes: Buffer): Promise<Record<CoverSize, Buffer>> {
  try {
    const image = sharp(bytes, {autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT});
    const {format} = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`format ${format} is not accepted`);
    const encodeSize = (size: CoverSize) =>
      image
        .clone()
        .resize({...DIMENSIONS[size], fit: 'inside', withoutEnlargement: true})
        .flatten({background: 'white'})
        .jpeg({mozjpeg: true})
        .toBuffer();
    return {small: await encodeSize('small'), large: await encodeSize('large')};
  } catch (error) {
    throw new BadRequestError('INVALID_IMAGE', `file is not a usable JPEG, PNG or WebP image: ${String(error)}`);
  }
}
