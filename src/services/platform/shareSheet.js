import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Neither platform backs up the cache directory.
const exportsFolder = () => new Directory(Paths.cache, 'exports');

async function clear() {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

export const systemShareSheet = {
  // The file stays until the next export or `clear`: on Android, the receiving app may still be
  // reading it when the sheet closes.
  async share({ fileName, mimeType, text }) {
    await clear();
    const file = new File(exportsFolder(), fileName);
    file.create({ intermediates: true });
    // As bytes, since a native string may drop the byte order mark.
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },
  clear,
};
