/** Serves the stack of the browser tests until it is stopped. */
import { runWithServices } from './stack/processes';
import { startTestStack } from './stack/testStack';

runWithServices(async () => {
  await startTestStack();
  console.log('The test stack is ready.');
});
