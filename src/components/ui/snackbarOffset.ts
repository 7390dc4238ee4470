import { createStore } from '../../services/store';

/** Clears the tab bar, or a bottom bar with one button. */
export const MIN_SNACKBAR_OFFSET = 80;

/** Height above the bottom safe area that the snackbar leaves uncovered. The focused screen sets it. */
export const snackbarOffsetStore = createStore(MIN_SNACKBAR_OFFSET);
