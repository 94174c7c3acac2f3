import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const OUTBOX_DIRECTORY_NAME = 'outbox';

export const files = {
  /** Writes `bytes` to the cache and resolves with the URI that `shareFile` takes. */
  async writeOutboxFile({ fileName, bytes }) {
    const directory = new Directory(Paths.cache, OUTBOX_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(bytes);
    return file.uri;
  },

  /** Opens the share sheet. It resolves alike after sharing and cancelling, and on iOS it may never settle. */
  shareFile({ uri, mimeType }) {
    return shareAsync(uri, { mimeType });
  },

  shareText(message) {
    return Share.share({ message });
  },

  /** Call at launch only: a receiving app may still be reading a file after the share sheet has closed. */
  async clearOutbox() {
    const directory = new Directory(Paths.cache, OUTBOX_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },

  /** Resolves with `{ name, size, readBytes }`, or with null when the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },
};
