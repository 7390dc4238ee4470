import sharp from 'sharp';

export const DESK_MARGIN_PX = 300;

/** Returns a JPEG of the page with `DESK_MARGIN_PX` of desk on every side. */
export function addDeskBackground(pageJpeg: Buffer, deskColor = '#6b4a2e'): Promise<Buffer> {
  const margin = DESK_MARGIN_PX;
  return sharp(pageJpeg)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: deskColor })
    .toBuffer();
}
