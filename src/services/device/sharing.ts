import Clipboard from '@react-native-clipboard/clipboard';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share, { type ShareOptions } from 'react-native-share';
import type { SharingServices } from '../sharing';

function openShareSheet(options: ShareOptions) {
  return Share.open({ ...options, failOnCancel: false });
}

/** On Android, react-native-share's file provider serves the cache folder. */
async function cachedUrl(
  name: string,
  contents: string,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  const path = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(path, contents, encoding);
  return `file://${encodeURI(path)}`;
}

/** Any type of file, since chat apps rename what they carry. */
async function pickUnlessCancelled() {
  try {
    const [file] = await pick({ mode: 'import' });
    return file;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}

export const deviceSharing: SharingServices = {
  async shareText(message) {
    await openShareSheet({ message });
  },

  async sharePicture({ name, drawing }, message) {
    // With no size given, this is in device pixels. iOS would pad to a size, not scale.
    const png = await new Promise<string>(done => drawing.toDataURL(done));
    if (!png) {
      throw new Error('The picture could not be drawn');
    }
    const url = await cachedUrl(name, png, 'base64');
    await openShareSheet({ url, type: 'image/png', message });
  },

  async shareFile({ name, mimeType, text }) {
    const url = await cachedUrl(name, text, 'utf8');
    return (await openShareSheet({ url, type: mimeType })).success;
  },

  writeClipboard: async text => Clipboard.setString(text),

  readClipboard: () => Clipboard.getString(),

  async chooseTextFile(byteLimit) {
    const file = await pickUnlessCancelled();
    if (!file) {
      return { outcome: 'cancelled' };
    }
    const size = file.size ?? (await FileSystem.stat(file.uri)).size;
    return size > byteLimit
      ? { outcome: 'tooLarge' }
      : { outcome: 'read', text: await FileSystem.readFile(file.uri) };
  },
};
