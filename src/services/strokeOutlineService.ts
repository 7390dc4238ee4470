import type { StrokeOutline } from '../domain/entities';
import { callFunction } from '../firebase/calls';
import { readMirror, writeMirror } from './mirror';
import { createStore } from './store';

/** Keyed by character. Null records that the server has no outline, so that it is not requested again. */
export type StrokeOutlines = Readonly<Record<string, StrokeOutline | null>>;

export const strokeOutlineStore = createStore<StrokeOutlines>({});

const pendingLoads = new Map<string, Promise<void>>();

function getMirrorKey(char: string): string {
  return `strokeOutline:${char}`;
}

function listUnloadedCharacters(characters: string): string[] {
  return [...characters].filter((char) => !(char in strokeOutlineStore.get()));
}

function addOutlines(entries: (readonly [string, StrokeOutline | null])[]): void {
  if (entries.length > 0)
    strokeOutlineStore.set({ ...strokeOutlineStore.get(), ...Object.fromEntries(entries) });
}

async function loadFromMirror(characters: string[]): Promise<void> {
  const entries = await Promise.all(
    characters.map(async (char) => {
      const entry = await readMirror<StrokeOutline | null>(getMirrorKey(char));
      return entry ? [[char, entry.data] as const] : [];
    }),
  );
  addOutlines(entries.flat());
}

async function loadFromServer(characters: string[]): Promise<void> {
  if (characters.length === 0) return;
  const outlines = await callFunction('getStrokeOutlines', { characters: characters.join('') });
  const entries = characters.map((char) => [char, outlines[char] ?? null] as const);
  addOutlines(entries);
  await Promise.all(entries.map(([char, outline]) => writeMirror(getMirrorKey(char), outline)));
}

/** Loads the outlines of `characters` and keeps them for offline use. Never rejects: the Kai font is the fallback. */
export function prefetchStrokeOutlines(characters: string): Promise<void> {
  const load =
    pendingLoads.get(characters) ??
    loadFromMirror(listUnloadedCharacters(characters))
      .then(() => loadFromServer(listUnloadedCharacters(characters)))
      .catch((error: unknown) => console.info('Stroke outlines were not loaded', error))
      .finally(() => pendingLoads.delete(characters));
  pendingLoads.set(characters, load);
  return load;
}
