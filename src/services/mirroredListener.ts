import { isOnline } from '../device/network';
import { AppError } from '../domain/errors';
import type { SnapshotObserver } from '../firebase/listeners';
import { getLiveData, type Live } from './live';
import { readMirror, removeFromMirror, writeMirror } from './mirror';
import type { Store } from './store';

/** How long the server has to answer before the mirror's copy is shown. */
const MIRROR_DELAY_MS = 1000;
/** How long the server has to answer before a list with no mirrored copy fails. */
const SERVER_TIMEOUT_MS = 12_000;
/** A burst of snapshots is written to the mirror at most once per interval. */
const MIRROR_WRITE_INTERVAL_MS = 500;

export type ListenFunction<T> = (observer: SnapshotObserver<T>) => () => void;

interface MirroredListenerOptions<T> {
  mirrorKey: string;
  listen: ListenFunction<T>;
  state: Store<Live<T>>;
  retry: () => void;
}

/**
 * Keeps `state` in sync with a Firestore listener. Confirmed data is copied to the mirror, and the mirror
 * answers when the server does not. Returns a function that stops the listener.
 */
export function startMirroredListener<T>({
  mirrorKey,
  listen,
  state,
  retry,
}: MirroredListenerOptions<T>): () => void {
  let isStopped = false;
  let lastWriteAt = 0;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  const isLoading = () => !isStopped && state.get().status === 'loading';

  function failIfLoading(): void {
    if (!isLoading()) return;
    state.set({ status: 'failed', error: new AppError(isOnline() ? 'unreachable' : 'offline'), retry });
  }

  async function showMirroredCopy(): Promise<void> {
    if (!isLoading()) return;
    const entry = await readMirror<T>(mirrorKey);
    if (entry && isLoading()) state.set({ status: 'cached', data: entry.data, asOf: entry.savedAt });
    else if (!isOnline()) failIfLoading();
  }

  function scheduleMirrorWrite(data: T): void {
    clearTimeout(writeTimer);
    writeTimer = setTimeout(
      () => {
        lastWriteAt = Date.now();
        void writeMirror(mirrorKey, data);
      },
      Math.max(0, lastWriteAt + MIRROR_WRITE_INTERVAL_MS - Date.now()),
    );
  }

  const mirrorTimer = setTimeout(showMirroredCopy, isOnline() ? MIRROR_DELAY_MS : 0);
  const serverTimer = setTimeout(failIfLoading, SERVER_TIMEOUT_MS);

  const stopListening = listen({
    onData(data) {
      const previous = state.get();
      if (previous.status === 'ready' && getLiveData(previous) === data) return;
      state.set({ status: 'ready', data });
      scheduleMirrorWrite(data);
    },
    onStale() {
      const previous = state.get();
      if (previous.status === 'ready') state.set({ status: 'cached', data: previous.data, asOf: Date.now() });
    },
    onError(error) {
      clearTimeout(writeTimer);
      if (error.code === 'forbidden') void removeFromMirror(mirrorKey);
      state.set({ status: 'failed', error, retry });
    },
  });

  return () => {
    isStopped = true;
    stopListening();
    [mirrorTimer, serverTimer, writeTimer].forEach((timer) => clearTimeout(timer));
  };
}
