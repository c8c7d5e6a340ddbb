export type Bytes = Uint8Array<ArrayBuffer>;

interface Gcm {
  name: 'AES-GCM';
  iv: Bytes;
  additionalData: Bytes;
}

/** The part of WebCrypto that backups use. Hermes has none, so an entry hands it in. */
export interface WebCrypto {
  getRandomValues(bytes: Bytes): unknown;
  subtle: {
    digest(hash: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
    importKey(
      format: 'raw',
      secret: Bytes,
      use: { name: 'PBKDF2' },
      extractable: false,
      usages: ['deriveKey'],
    ): Promise<object>;
    deriveKey(
      how: { name: 'PBKDF2'; hash: 'SHA-256'; salt: Bytes; iterations: number },
      secret: object,
      use: { name: 'AES-GCM'; length: 256 },
      extractable: false,
      usages: ['encrypt', 'decrypt'],
    ): Promise<object>;
    encrypt(how: Gcm, key: object, data: Bytes): Promise<ArrayBuffer>;
    decrypt(how: Gcm, key: object, data: Bytes): Promise<ArrayBuffer>;
  };
}
