import type Svg from 'react-native-svg';

interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Picture {
  /** The PNG file's name. */
  name: string;
  /** A drawing that is on screen, and has an `id`. */
  drawing: Svg;
}

export type FileChoice =
  | { outcome: 'read'; text: string }
  | { outcome: 'cancelled' }
  | { outcome: 'tooLarge' };

/** The ways in and out of the app. A failure rejects; cancelling does not. */
export interface SharingServices {
  shareText(text: string): Promise<void>;
  sharePicture(picture: Picture, text: string): Promise<void>;
  /** Resolves to whether the user chose somewhere for it. */
  shareFile(file: TextFile): Promise<boolean>;
  writeClipboard(text: string): Promise<void>;
  readClipboard(): Promise<string>;
  /** A file over `byteLimit` is not read. */
  chooseTextFile(byteLimit: number): Promise<FileChoice>;
}
