import { shareAsync } from 'expo-sharing';

import { exportCsvFile } from './exportFile';

const mockFileContents = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory: string, name: string) => {
    const uri = `${directory}/${name}`;
    return {
      uri,
      create({ overwrite = false } = {}) {
        if (mockFileContents.has(uri) && !overwrite) throw new Error(`File already exists: ${uri}`);
      },
      write: (content: string) => mockFileContents.set(uri, content),
    };
  }),
}));

const FILE_URI = 'file:///cache/三年级2班.csv';

beforeEach(() => mockFileContents.clear());

test('writes the rows to a CSV file in the cache directory', async () => {
  await exportCsvFile('三年级2班', [['张三', 3]]);
  expect(mockFileContents.get(FILE_URI)).toBe('\uFEFF张三,3');
});

test('shares the file with the CSV type of Android and of iOS', async () => {
  await exportCsvFile('三年级2班', [['张三', 3]]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    FILE_URI,
    expect.objectContaining({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  );
});

test('overwrites an earlier export with the same title', async () => {
  await exportCsvFile('三年级2班', [['张三', 3]]);
  await exportCsvFile('三年级2班', [['李四', 4]]);
  expect(mockFileContents.get(FILE_URI)).toBe('\uFEFF李四,4');
});
