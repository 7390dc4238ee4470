import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TaskSummary } from '../../domain/statistics/taskSummary';
import { WORK_ORDERS } from '../../domain/statistics/workLists';
import type { WorkList } from '../../hooks/useWorkList';
import { layout } from '../../theme/layout';
import { bandTints } from '../../theme/tokens';
import { ActionMenu } from '../ui/ActionMenu';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { SegmentedTabs } from '../ui/SegmentedTabs';

interface WorkListControlsProps {
  summary: TaskSummary;
  list: WorkList;
}

/** The two tabs of Task detail, with search, sort and the active band filter. */
export function WorkListControls({
  summary,
  list: { filter, selectTab, updateFilter },
}: WorkListControlsProps) {
  const { t } = useTranslation();
  const [isSortMenuVisible, setIsSortMenuVisible] = useState(false);
  return (
    <>
      <SegmentedTabs
        value={filter.tab}
        onChange={selectTab}
        options={[
          { value: 'submitted', label: t('live.list.submitted'), count: summary.submitted.length },
          { value: 'notSubmitted', label: t('live.list.notSubmitted'), count: summary.notSubmitted.length },
        ]}
      />
      <View style={layout.row}>
        <SearchField
          label={t('live.list.search')}
          value={filter.searchText}
          onChangeText={(searchText) => updateFilter({ searchText })}
          style={layout.fill}
        />
        <IconButton
          icon="sliders"
          variant="tinted"
          label={`${t('live.list.sort')}: ${t(`live.list.orders.${filter.order}`)}`}
          onPress={() => setIsSortMenuVisible(true)}
        />
      </View>
      {filter.band && (
        <View style={layout.row}>
          <Chip
            selected
            icon="x"
            tint={bandTints[filter.band]}
            label={t('live.list.bandFilter', { band: t(`common.bands.${filter.band}`) })}
            onPress={() => updateFilter({ band: null })}
          />
        </View>
      )}
      <ActionMenu
        title={t('live.list.sort')}
        visible={isSortMenuVisible}
        onClose={() => setIsSortMenuVisible(false)}
        actions={WORK_ORDERS[filter.tab].map((order) => ({
          icon: order === filter.order ? 'check-circle' : 'circle',
          label: t(`live.list.orders.${order}`),
          onPress: () => updateFilter({ order }),
        }))}
      />
    </>
  );
}
