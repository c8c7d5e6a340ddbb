import type { Keychain } from '../src/services/keychain';

export function browserKeychain(databaseName: string): Keychain {
  const key = `${databaseName}/keychain`;
  return {
    read: async () => localStorage.getItem(key),
    write: async text => localStorage.setItem(key, text),
  };
}
