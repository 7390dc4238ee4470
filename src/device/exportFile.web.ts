import { formatCsv, formatCsvFileName, type CsvCell } from '../domain/csv';

/** Downloads `rows` as a CSV file named after `title`. */
export async function exportCsvFile(title: string, rows: CsvCell[][]): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([formatCsv(rows)], { type: 'text/csv;charset=utf-8' }));
  anchor.download = formatCsvFileName(title);
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}
