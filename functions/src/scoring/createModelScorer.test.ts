import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createModelScorer, type ModelScorer } from './createModelScorer';

const OPTIONS = {
  workerPath: require.resolve('../../../test/scoring/faultyWorker.ts'),
  execArgv: ['--import', 'tsx'],
};

let scorer: ModelScorer;

beforeEach(() => {
  scorer = createModelScorer(OPTIONS);
});

afterEach(() => scorer.close());

async function sendText(text: string, signal = new AbortController().signal) {
  const analysis = await scorer.analyze(
    { type: 'read_aloud', audio: new Uint8Array(), text, pinyin: [] },
    signal,
  );
  if (analysis.status !== 'analyzed') throw new Error(`Unexpected reason ${analysis.reason}`);
  const [pid, echoedText, concurrency] = analysis.model.split(':');
  return { pid: Number(pid), text: echoedText, concurrency: Number(concurrency) };
}

/** Resolves when the parent's stderr closes, which also requires the worker that inherited it to exit. */
function runParentProcess(finalStatement: string) {
  const script = `require(${JSON.stringify(require.resolve('./createModelScorer.ts'))})
    .createModelScorer(${JSON.stringify(OPTIONS)})
    .analyze({ type: 'read_aloud', text: '' }, new AbortController().signal)
    .then(() => ${finalStatement})`;
  return promisify(execFile)(process.execPath, ['--import', 'tsx', '--eval', script]);
}

it('answers concurrent requests one at a time from one worker', async () => {
  const answers = await Promise.all(['a', 'b', 'c'].map((text) => sendText(text)));
  expect(answers).toEqual(['a', 'b', 'c'].map((text) => ({ pid: answers[0]?.pid, text, concurrency: 1 })));
});

it('rejects with the error of an analyzer and keeps the worker', async () => {
  const { pid } = await sendText('first');
  await expect(sendText('throw')).rejects.toThrow('injected failure');
  expect(await sendText('next')).toMatchObject({ pid });
});

it('replaces a worker that exits', async () => {
  await expect(sendText('exit')).rejects.toThrow('code 3');
  expect(await sendText('next')).toMatchObject({ text: 'next' });
});

it('kills a blocked worker on abort', async () => {
  const { pid } = await sendText('first');
  await expect(sendText('block', AbortSignal.timeout(50))).rejects.toMatchObject({ name: 'TimeoutError' });
  await sendText('next');
  expect(() => process.kill(pid, 0)).toThrow('ESRCH');
});

it('rejects an aborted request in the queue without disturbing the running one', async () => {
  const controller = new AbortController();
  const running = sendText('running');
  const queued = sendText('exit', controller.signal);
  controller.abort(new Error('cancelled'));
  await expect(queued).rejects.toThrow('cancelled');
  const { pid } = await running;
  expect(await sendText('next')).toMatchObject({ pid });
});

it('rejects requests after close()', async () => {
  await scorer.close();
  await expect(sendText('late')).rejects.toThrow('closed scorer');
});

it('lets the parent exit while the worker is idle', async () => {
  expect(await runParentProcess('console.log("done")')).toMatchObject({ stdout: 'done\n' });
});

it('ends the worker when the parent is killed', async () => {
  await expect(runParentProcess('process.kill(process.pid, "SIGKILL")')).rejects.toMatchObject({
    signal: 'SIGKILL',
  });
});
