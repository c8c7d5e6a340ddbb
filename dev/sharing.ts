import type { FileChoice, SharingServices } from '../src/services/sharing';
import { pngOf } from './svgToPng';

function download(name: string, url: string) {
  const link = document.createElement('a');
  link.download = name;
  link.href = url;
  link.click();
}

function chosenFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

const copy = (text: string) => navigator.clipboard.writeText(text);

/** The browser has no share sheet: files are downloaded, and text is copied. */
export const browserSharing: SharingServices = {
  shareText: copy,

  async sharePicture({ name, drawing }, text) {
    await copy(text);
    download(name, await pngOf(document.getElementById(drawing.props.id!)!));
  },

  async shareFile({ name, mimeType, text }) {
    const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
    download(name, url);
    URL.revokeObjectURL(url);
    return true;
  },

  writeClipboard: copy,

  readClipboard: () => navigator.clipboard.readText(),

  async chooseTextFile(byteLimit): Promise<FileChoice> {
    const file = await chosenFile();
    if (!file) {
      return { outcome: 'cancelled' };
    }
    return file.size > byteLimit
      ? { outcome: 'tooLarge' }
      : { outcome: 'read', text: await file.text() };
  },
};
