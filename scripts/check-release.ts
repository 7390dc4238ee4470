/** Builds the iOS, Android, web and functions bundles from the release entries, and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies as functionsDependencies } from '../functions/package.json';
import { FUNCTIONS_BUILD_OPTIONS } from './functionsBuild';

const PLATFORMS = ['ios', 'android', 'web'];
const NON_RELEASE_PATH = /^\/?(dev|test|bench)\//;

function checkSources(bundleName: string, sources: string[], expectedSource: string): void {
  assert(
    sources.some((source) => source.endsWith(expectedSource)),
    `The ${bundleName} bundle lacks ${expectedSource}`,
  );
  const nonReleaseSources = sources.filter((source) => NON_RELEASE_PATH.test(source));
  assert.deepEqual(
    nonReleaseSources,
    [],
    `The ${bundleName} bundle contains ${nonReleaseSources.join(', ')}`,
  );
  console.log(`${bundleName}: ${sources.length} modules, none from dev/, test/ or bench/`);
}

function listAppSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

function checkAppBundles(): void {
  const exportArguments = ['export', '--platform=all', '--source-maps', '--no-bytecode'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  for (const platform of PLATFORMS) checkSources(platform, listAppSources(platform), 'src/createApp.tsx');
}

/** A deployment installs only the dependencies in functions/package.json. */
function isInstalledOnServer(specifier: string): boolean {
  const packageNames = Object.keys(functionsDependencies);
  return specifier.startsWith('node:') || packageNames.some((name) => `${specifier}/`.startsWith(`${name}/`));
}

function checkFunctionsBundle(): void {
  const { inputs, outputs } = buildSync({ ...FUNCTIONS_BUILD_OPTIONS, metafile: true }).metafile;
  checkSources('functions', Object.keys(inputs), 'functions/src/createFunctions.ts');
  for (const { path: specifier } of Object.values(outputs).flatMap((output) => output.imports)) {
    assert(isInstalledOnServer(specifier), `${specifier} is not a dependency in functions/package.json`);
  }
}

checkFunctionsBundle();
checkAppBundles();
