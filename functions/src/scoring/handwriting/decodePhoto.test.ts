import sharp from 'sharp';

import { decodePhoto } from './decodePhoto';

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** Overwrites the size in the baseline frame header, which follows the marker, its length and the precision. */
function forgeJpegSize(jpeg: Buffer, edge: number): Buffer {
  const heightOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt16BE(edge, heightOffset);
  jpeg.writeUInt16BE(edge, heightOffset + 2);
  return jpeg;
}

describe('decodePhoto', () => {
  it('shrinks a camera original and reports its stored size', async () => {
    const photo = await decodePhoto(await createImage(4000, 3000).jpeg().toBuffer());
    expect([photo?.width, photo?.height, photo?.pixels.width, photo?.pixels.height]).toEqual([
      4000, 3000, 1600, 1200,
    ]);
  });

  it('applies the EXIF orientation', async () => {
    const photo = await decodePhoto(
      await createImage(80, 60).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    expect([photo?.width, photo?.pixels.width]).toEqual([60, 60]);
  });

  it('expands a grayscale photo to three channels', async () => {
    const photo = await decodePhoto(await createImage(80, 60).toColorspace('b-w').jpeg().toBuffer());
    expect(photo?.pixels.data).toHaveLength(80 * 60 * 3);
  });

  it.each<[string, () => Promise<Uint8Array>]>([
    ['an empty file', async () => new Uint8Array()],
    ['a truncated JPEG', async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000)],
    ['audio', async () => Buffer.from('RIFF\0\0\0\0WAVEfmt ')],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>')],
    [
      'a header of 60,000 pixels square',
      async () => forgeJpegSize(await createImage(64, 64).jpeg().toBuffer(), 60_000),
    ],
    ['a complete image of 25 megapixels', () => createImage(5000, 5000).jpeg().toBuffer()],
    ['a strip too narrow to hold a character', () => createImage(8000, 40).jpeg().toBuffer()],
  ])('refuses %s', async (_, createBytes) => {
    expect(await decodePhoto(await createBytes())).toBeNull();
  });
});
