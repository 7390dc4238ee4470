import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A photo of a real copybook page, with its model-labelled contents. */
export interface SamplePage {
  file: string;
  jpeg: Buffer;
  /** Empty for a blank page. */
  written: string;
  /** Characters that resemble the written ones and are not on the page. */
  absentLookAlikes: string;
}

/** Returns the pages that `pages.json` lists in `HANDWRITING_SAMPLES_DIR`, or none when that is not set. */
export function readSamplePages(): SamplePage[] {
  const directory = process.env.HANDWRITING_SAMPLES_DIR;
  if (!directory) return [];
  const labels: Omit<SamplePage, 'jpeg'>[] = JSON.parse(
    readFileSync(path.join(directory, 'pages.json'), 'utf8'),
  );
  return labels.map((label) => ({ ...label, jpeg: readFileSync(path.join(directory, label.file)) }));
}
