import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFileWithSystemSheet } from './shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE = { name: 'export.json', mimeType: 'application/json', text: '{"note":"été"}' };

const isFileCached = () => new File(Paths.cache, EXPORT_FILE.name).exists;

it('shares a file that holds the text', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => (sharedText = await new File(uri).text()));
  await shareFileWithSystemSheet(EXPORT_FILE);
  expect(sharedText).toBe(EXPORT_FILE.text);
});

it('deletes the file once the sheet closes', async () => {
  shareAsync.mockResolvedValue();
  await shareFileWithSystemSheet(EXPORT_FILE);
  expect(isFileCached()).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  shareAsync.mockRejectedValue(new Error('No activity.'));
  await expect(shareFileWithSystemSheet(EXPORT_FILE)).rejects.toThrow('No activity.');
  expect(isFileCached()).toBe(false);
});
