import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const UNIFORM_TYPE_BY_MIME_TYPE = {
  'application/json': 'public.json',
  'text/calendar': 'com.apple.ical.ics',
  'text/csv': 'public.comma-separated-values-text',
};

/** Android's receiving app reads a file after the share sheet closes, so it has to stay a while. */
const sharedDirectory = new Directory(Paths.cache, 'shared');

export const sharing = {
  copyText: (text) => setStringAsync(text),
  shareText: (message) => Share.share({ message }),

  /** @param {{name: string, mimeType: string, content: string | Uint8Array}} sharedFile */
  async shareFile({ name, mimeType, content }) {
    const file = new File(sharedDirectory, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_BY_MIME_TYPE[mimeType] });
  },

  removeSharedFiles() {
    if (sharedDirectory.exists) sharedDirectory.delete();
  },
};
