import sharp from 'sharp';

import type { BoundingBox } from '../../src/domain/entities';
import { findPageBox, THUMBNAIL_EDGE_PX } from '../../src/domain/pageCrop';
import { drawPage } from './drawPage';
import { DESK_MARGIN_PX, addDeskBackground } from './addDeskBackground';

const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };

async function detectPage(jpeg: Buffer): Promise<BoundingBox> {
  const { data, info } = await sharp(jpeg)
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return findPageBox({ ...info, data });
}

function containsBox(outer: BoundingBox, inner: BoundingBox): boolean {
  return (
    outer.x <= inner.x &&
    outer.y <= inner.y &&
    outer.x + outer.width >= inner.x + inner.width &&
    outer.y + outer.height >= inner.y + inner.height
  );
}

describe('findPageBox', () => {
  it.each(['#202226', '#6b4a2e', '#c8955a', '#3d6fb0'])(
    'crops a %s desk down to the page',
    async (deskColor) => {
      const { jpeg, width, height } = await drawPage({ characters: '春风' });
      const x = DESK_MARGIN_PX / (width + 2 * DESK_MARGIN_PX);
      const y = DESK_MARGIN_PX / (height + 2 * DESK_MARGIN_PX);
      const pageBox = { x, y, width: 1 - 2 * x, height: 1 - 2 * y };

      const box = await detectPage(await addDeskBackground(jpeg, deskColor));

      expect(containsBox(box, pageBox)).toBe(true);
      expect(box.width * box.height).toBeLessThan(pageBox.width * pageBox.height * 1.25);
    },
  );

  it('keeps faint writing that lies in a hard, deep shadow', async () => {
    const { jpeg, height, boxes } = await drawPage({
      characters: '一二三小川心',
      paper: 'plain',
      inkColor: '#999',
    });
    const shadow = { create: { width: 400, height, channels: 3, background: '#4a4640' } } as const;
    const shadowed = await sharp(jpeg)
      .composite([{ input: shadow, left: 0, top: 0, blend: 'multiply' }])
      .toBuffer();

    const box = await detectPage(shadowed);

    expect(boxes.filter((character) => !containsBox(box, character))).toEqual([]);
  });

  it('keeps a photo that the page fills', async () => {
    expect(await detectPage((await drawPage({ characters: '春风' })).jpeg)).toEqual(WHOLE_PHOTO);
  });

  it('keeps a black photo', () => {
    expect(findPageBox({ width: 40, height: 30, data: new Uint8Array(40 * 30 * 4) })).toEqual(WHOLE_PHOTO);
  });
});
