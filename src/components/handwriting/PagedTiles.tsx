import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pager } from './Pager';
import { TileGrid } from './TileGrid';

interface PagedTilesProps<Item> {
  items: readonly Item[];
  minTileWidth: number;
  renderTile: (item: Item, width: number) => ReactNode;
}

/** A tile that crops a photo can hold its whole bitmap, about 8 MB, so only this many are mounted at once. */
const PAGE_SIZE = 12;

export function PagedTiles<Item>({ items, minTileWidth, renderTile }: PagedTilesProps<Item>) {
  const { t } = useTranslation();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageCount = Math.ceil(items.length / PAGE_SIZE);
  const pageIndex = Math.min(requestedIndex, pageCount - 1);
  const pageItems = items.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
  return (
    <>
      <TileGrid minTileWidth={minTileWidth}>
        {(width) => pageItems.map((item) => renderTile(item, width))}
      </TileGrid>
      <Pager
        index={pageIndex}
        count={pageCount}
        previousLabel={t('handwriting.previousPage')}
        nextLabel={t('handwriting.nextPage')}
        onChange={setRequestedIndex}
      />
    </>
  );
}
