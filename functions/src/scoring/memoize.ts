/** Returns a function that calls `load` once and shares its result. After a rejection it calls `load` again. */
export function memoizeAsync<T>(load: () => Promise<T>): () => Promise<T> {
  let result: Promise<T> | null = null;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
