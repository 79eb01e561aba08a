import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Hands a file to the user. Resolves once they have saved it, sent it or cancelled. */
export type ShareFile = (file: TextFile) => Promise<void>;

/** The file holds personal data, so it exists only while the system's share sheet is open. */
export const shareFileWithSystemSheet: ShareFile = async ({ name, mimeType, text }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  try {
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  } finally {
    file.delete();
  }
};
