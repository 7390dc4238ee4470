import { getModelDirectory, loadRecognizer } from './recognizer';

afterEach(() => jest.restoreAllMocks());

it('prefers OCR_MODEL_DIR to the installed weights', () => {
  jest.replaceProperty(process, 'env', { ...process.env, OCR_MODEL_DIR: '/models/ocr' });
  expect(getModelDirectory()).toBe('/models/ocr');
});

it('names the files that a model directory lacks', async () => {
  await expect(loadRecognizer(__dirname)).rejects.toThrow('must contain a *rec*.onnx file');
});
