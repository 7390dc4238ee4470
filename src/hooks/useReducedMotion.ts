import { AccessibilityInfo } from 'react-native';

import { createStore } from '../services/store';
import { useStore } from './useStore';

// One subscription for the app's lifetime, so that a component knows the setting on its first render.
const reducedMotionStore = createStore(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotionStore.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotionStore.set);

export function useReducedMotion(): boolean {
  return useStore(reducedMotionStore);
}
