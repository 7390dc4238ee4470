import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findSpeechModelFiles } from './modelFiles';

const root = mkdtempSync(path.join(tmpdir(), 'speech-models-'));

beforeAll(() => {
  for (const file of ['complete/model.onnx', 'complete/tokens.txt', 'no-weights/tokens.txt']) {
    mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
    writeFileSync(path.join(root, file), '');
  }
});

afterAll(() => rmSync(root, { recursive: true }));

it('resolves a relative SPEECH_MODEL_DIR against the directory where npm was run', () => {
  expect(findSpeechModelFiles({ INIT_CWD: root, SPEECH_MODEL_DIR: './complete' })).toEqual({
    name: 'complete',
    weightsPath: path.join(root, 'complete/model.onnx'),
    tokensPath: path.join(root, 'complete/tokens.txt'),
  });
});

it.each([undefined, 'absent', 'no-weights'])('finds no model when SPEECH_MODEL_DIR is %s', (directory) => {
  expect(findSpeechModelFiles({ INIT_CWD: root, SPEECH_MODEL_DIR: directory })).toBeNull();
});
