import type { AccessibilityProps } from 'react-native';

/** `progress` is a fraction from 0 to 1. */
export function getProgressAccessibility(label: string, progress: number): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  };
}
