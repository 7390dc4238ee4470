import type { ScoreBand } from '../domain/bands';
import type { ClassColor, TaskType } from '../domain/entities';

export const colors = {
  primary: '#008154',
  primaryTint: '#ECFDF5',
  onPrimary: '#FFFFFF',
  sprout: '#10B074',
  leaf: '#6EE7B7',
  page: '#F8FAFC',
  /** Shown on either side of the app column in a wide window. */
  window: '#F0F2F5',
  card: '#FFFFFF',
  divider: '#F0F0F0',
  border: '#E2E8F0',
  track: '#E9EEF4',
  inputEdge: '#8592A6',
  text: '#0F172A',
  textSecondary: '#64748B',
  textOnTint: '#475569',
  danger: '#D32F2F',
  dangerTint: '#FEF2F2',
  warning: '#C2410C',
  warningTint: '#FFF7ED',
  info: '#3F5FE0',
  infoTint: '#EEF2FF',
  flower: '#E5383B',
  flowerTint: '#FFF1F2',
  gold: '#FBBF24',
  paper: '#FFFCF5',
  gridLine: '#EBB4AC',
  headerPill: 'rgba(0, 0, 0, 0.15)',
  classHeaderPill: 'rgba(255, 255, 255, 0.55)',
  backdropCircle: 'rgba(255, 255, 255, 0.08)',
  halo: 'rgba(255, 255, 255, 0.16)',
  pressed: 'rgba(15, 23, 42, 0.12)',
  scrim: 'rgba(15, 23, 42, 0.45)',
  photoBackdrop: '#0B1220',
} as const;

export const gradients = {
  header: ['#008858', '#007346'],
  brand: ['#098462', '#017BB6'],
} as const;

/** A text colour and its background, with a contrast ratio of at least 4.5. */
export interface Tint {
  foreground: string;
  background: string;
}

export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'danger';

export const tones: Record<Tone, Tint> = {
  neutral: { foreground: colors.textOnTint, background: '#F1F5F9' },
  success: { foreground: colors.primary, background: colors.primaryTint },
  info: { foreground: colors.info, background: colors.infoTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  danger: { foreground: colors.danger, background: colors.dangerTint },
};

export const solidTint: Tint = { foreground: colors.onPrimary, background: colors.primary };

export const flowerTint: Tint = { foreground: '#BE123C', background: colors.flowerTint };

export const bandTints: Record<ScoreBand, Tint> = {
  excellent: tones.success,
  good: tones.info,
  pass: tones.warning,
  needsHelp: tones.danger,
};

export const taskTypeTints: Record<TaskType, Tint> = {
  read_aloud: { foreground: '#0369A1', background: '#E0F2FE' },
  handwriting: { foreground: '#A84B08', background: '#FEF3C7' },
  book_reading: { foreground: '#6D28D9', background: '#F1EBFE' },
};

/** `surface` is the pastel of a class's tiles and headers. It carries `colors.text`. */
export const classTints: Record<ClassColor, Tint & { surface: string }> = {
  mint: { surface: '#A7E8CD', foreground: '#066046', background: '#E3F8EF' },
  sky: { surface: '#B3D4FF', foreground: '#1B4B9B', background: '#E7F1FF' },
  lilac: { surface: '#D5C2F7', foreground: '#5B30A8', background: '#F2ECFD' },
  rose: { surface: '#F9BFD3', foreground: '#961B4B', background: '#FDEBF1' },
  apricot: { surface: '#FDCFA4', foreground: '#8A3C0A', background: '#FFF0E1' },
  lemon: { surface: '#F7E596', foreground: '#6B5200', background: '#FDF7DA' },
};

/** Marks on the characters of a reading report. */
export const markTints = {
  wrong: { foreground: '#B91C1C', background: '#FEE2E2' },
  missing: { foreground: '#92400E', background: '#FEEBB5' },
  extra: { foreground: '#3730A3', background: '#E0E7FF' },
  pause: { foreground: colors.text, background: colors.track },
  corrected: { foreground: '#066046', background: '#D1FAE5' },
} as const satisfies Record<string, Tint>;

/** From the lowest error rate to the highest. */
export const heatTints = [
  { foreground: colors.text, background: '#FEF3C7' },
  { foreground: colors.text, background: '#FED7AA' },
  { foreground: colors.text, background: '#FCA58F' },
  { foreground: colors.onPrimary, background: colors.danger },
] as const satisfies readonly Tint[];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, input: 12, button: 16, row: 20, panel: 24, pill: 999 } as const;

export const shadows = {
  card: '0px 4px 8px rgba(100, 116, 139, 0.08)',
  raised: '0px 6px 16px rgba(15, 23, 42, 0.2)',
} as const;

export const motion = { entranceMs: 380, staggerMs: 60 } as const;

export const MIN_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 500;
export const DISABLED_OPACITY = 0.45;
