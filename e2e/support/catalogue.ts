import { test } from '@playwright/test';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { DATABASE_URL } from './environment';

type CsvRow = Record<string, string | number | boolean>;

/**
 * Runs an import command on a CSV file of `rows`. All tests share one catalogue, so a test imports
 * under a platform name of its own, in a municipality that no other test depends on.
 */
export async function importRows(command: string, rows: CsvRow[], ...options: string[]) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const lines = [columns, ...rows.map((row) => columns.map((column) => row[column] ?? ''))].map(
    (cells) => cells.map((cell) => `"${String(cell).replaceAll('"', '""')}"`).join(','),
  );
  const filePath = test.info().outputPath(`${command}.csv`);
  await writeFile(filePath, lines.join('\n'));
  await promisify(execFile)('.venv/bin/python', ['-m', 'rendita', command, filePath, ...options], {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL },
  });
}

export function importListings(platform: string, rows: CsvRow[]) {
  return importRows('import-listings', rows, '--platform', platform);
}
