import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function createCacheFile(name) {
  return new File(Paths.cache, name.replace(/[^\w.-]/g, '_'));
}

/** Opens the share sheet on a file, from which the user views, saves or sends it. */
export const files = {
  async shareRemoteFile({ url, name, mimeType }) {
    const file = await File.downloadFileAsync(url, createCacheFile(name), { idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
  async shareTextFile({ text, name, mimeType }) {
    const file = createCacheFile(name);
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
