import type { BuildOptions } from 'esbuild';

/** Bundles a functions entry and its scoring worker, with `src/domain` folded in and npm packages left out. */
export const FUNCTIONS_BUILD_OPTIONS = {
  entryPoints: { index: 'functions/src/index.ts', worker: 'functions/src/scoring/worker.ts' },
  outdir: 'functions/lib',
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  charset: 'utf8',
  logLevel: 'warning',
} satisfies BuildOptions;
