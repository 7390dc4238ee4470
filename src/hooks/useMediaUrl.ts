import type { Live } from '../services/live';
import { getMediaStore } from '../services/mediaService';
import { useRequest } from './useRequest';

function loadMediaUrl(key: string): Promise<string> {
  return getMediaStore().getUrl(key);
}

/** Resolves a media key to a temporary URL. */
export function useMediaUrl(key: string | null): Live<string> {
  return useRequest(key, loadMediaUrl);
}
