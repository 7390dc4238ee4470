import { StyleSheet, View } from 'react-native';
import Timeline from 'react-native-timeline-flatlist';

import { getEventAttempt, type TimelineEvent } from '../../domain/statistics/timeline';
import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { Flower } from '../ui/Flower';
import { Icon } from '../ui/Icon';
import { EVENT_STYLES } from './describeEvent';
import { TimelineEventDetail } from './TimelineEventDetail';

const MARKER_SIZE = 30;
const LINE_WIDTH = 2;

interface WorkTimelineProps {
  events: readonly TimelineEvent[];
  onOpenAttempt: (attempt: number) => void;
}

// Timeline binds its render functions once, in its constructor, so they must not close over props or state.

function renderDetail(event: TimelineEvent) {
  return <TimelineEventDetail event={event} />;
}

function renderMarker({ kind }: TimelineEvent) {
  const { icon, tint } = EVENT_STYLES[kind];
  return (
    <View style={[layout.centered, styles.marker, { backgroundColor: tint.background }]}>
      {kind === 'flower' ? <Flower size={20} /> : <Icon name={icon} size={16} color={tint.foreground} />}
    </View>
  );
}

export function WorkTimeline({ events, onOpenAttempt }: WorkTimelineProps) {
  /** Timeline passes the pressed item of `data`, although its types declare a DOM event. */
  function openEvent(pressedItem: unknown) {
    const event = events.find((candidate) => candidate === pressedItem);
    const attempt = event && getEventAttempt(event);
    if (attempt) onOpenAttempt(attempt);
  }

  return (
    <Timeline
      data={events}
      isUsingFlatlist={false}
      showTime={false}
      lineColor={colors.border}
      lineWidth={LINE_WIDTH}
      renderDetail={renderDetail}
      renderCircle={renderMarker}
      onEventPress={openEvent}
      rowContainerStyle={styles.contentSized}
      style={styles.contentSized}
      eventContainerStyle={styles.event}
      eventDetailStyle={styles.detail}
    />
  );
}

const styles = StyleSheet.create({
  // Overrides the library's `flex: 1`. Yoga ignores `flexBasis: 'auto'` while `flex` is positive.
  contentSized: { flex: 0, flexBasis: 'auto' },
  marker: {
    position: 'absolute',
    left: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
  },
  event: { marginLeft: (MARKER_SIZE - LINE_WIDTH) / 2, paddingLeft: MARKER_SIZE / 2 + space.md },
  detail: { paddingTop: 2, paddingBottom: space.lg },
});
