import type { BoardState } from '../../domain/statistics/board';
import type { AttemptState } from '../../domain/statistics/studentWork';
import { classTints, colors, tones, type Tint } from '../../theme/tokens';
import type { IconName } from '../ui/Icon';

export type WorkState = BoardState | AttemptState;

export const WORK_STATE_STYLES: Record<WorkState, { icon: IconName; tint: Tint }> = {
  notOpened: { icon: 'minus', tint: { foreground: colors.textOnTint, background: colors.track } },
  opened: { icon: 'eye', tint: classTints.lemon },
  practising: { icon: 'activity', tint: { foreground: colors.onPrimary, background: colors.info } },
  uploading: { icon: 'upload-cloud', tint: tones.info },
  scoring: { icon: 'loader', tint: classTints.lilac },
  delayed: { icon: 'clock', tint: tones.warning },
  scored: { icon: 'check', tint: classTints.mint },
  needsTeacher: { icon: 'alert-circle', tint: { foreground: colors.onPrimary, background: colors.warning } },
};
