import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';

import { loadLibrary } from './library/loadLibrary';

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { project: { type: 'string' } } });
  if (!values.project) throw new Error('Usage: npm run library:load -- --project PROJECT_ID');

  const result = await loadLibrary(getFirestore(initializeApp({ projectId: values.project })));
  console.log(
    `Created ${result.create.length}, updated ${result.update.length}, unchanged ${result.skip.length}.`,
  );
  if (result.keepEdit.length > 0) console.log(`Kept console edits to: ${result.keepEdit.join(', ')}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
