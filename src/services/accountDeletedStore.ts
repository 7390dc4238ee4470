import { createStore } from './store';

/** True from an account deletion on this device until the next sign-in. The sign-in screen confirms it. */
export const accountDeletedStore = createStore(false);
