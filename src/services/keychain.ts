/** One text in the device's secure storage. A call rejects while that is locked. */
export interface Keychain {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}
