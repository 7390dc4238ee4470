import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { formatCsv, formatCsvFileName, type CsvCell } from '../domain/csv';

/** Writes `rows` to a CSV file named after `title` and opens the system share sheet for it. */
export async function exportCsvFile(title: string, rows: CsvCell[][]): Promise<void> {
  const file = new File(Paths.cache, formatCsvFileName(title));
  file.create({ overwrite: true });
  file.write(formatCsv(rows));
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: title,
  });
}
