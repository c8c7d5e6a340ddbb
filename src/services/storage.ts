/** The part of AsyncStorage that the app uses. `setMany` is one transaction. */
export interface DeviceStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
}
