import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { ScoreBand } from '../domain/bands';
import type { StudentWork } from '../domain/statistics/studentWork';
import { filterWork, WORK_ORDERS, type WorkFilter, type WorkTab } from '../domain/statistics/workLists';
import { getLiveData, type Live } from '../services/live';
import { useStableOrder, type StableOrder } from './useStableOrder';
import type { TaskOverview } from './useTaskSummary';

export interface WorkList {
  filter: WorkFilter;
  rows: StudentWork[];
  order: StableOrder;
  selectTab: (tab: WorkTab) => void;
  toggleBand: (band: ScoreBand) => void;
  updateFilter: (changes: Partial<Omit<WorkFilter, 'tab'>>) => void;
}

function createFilter(tab: WorkTab, searchText: string): WorkFilter {
  return { tab, order: WORK_ORDERS[tab][0], band: null, searchText };
}

/** Holds the tab, search, sort and band filter of Task detail, and keeps its rows still while results arrive. */
export function useWorkList(live: Live<TaskOverview>): WorkList {
  const [filter, setFilter] = useState(createFilter('submitted', ''));
  const isFocused = useIsFocused();

  const overview = getLiveData(live);
  const sortedIds = overview ? filterWork(overview.summary, filter).map((work) => work.student.id) : [];
  const order = useStableOrder(
    sortedIds,
    JSON.stringify([overview?.task.id, filter, isFocused, live.status]),
  );
  const workByStudentId = new Map(overview?.summary.roster.map((work) => [work.student.id, work]));

  return {
    filter,
    rows: order.ids.flatMap((id) => workByStudentId.get(id) ?? []),
    order,
    selectTab: (tab) => setFilter(createFilter(tab, filter.searchText)),
    toggleBand(band) {
      const submittedFilter = filter.tab === 'submitted' ? filter : createFilter('submitted', '');
      setFilter({ ...submittedFilter, band: band === filter.band ? null : band });
    },
    updateFilter: (changes) => setFilter({ ...filter, ...changes }),
  };
}
