export function aPurchase(id = 'premium') {
  return { id, receipt: { store: 'apple', signedTransaction: `signed ${id}` } };
}

/** The entitlement of someone who bought Premium on this device. */
export const BOUGHT = { bought: { source: 'purchase', purchase: aPurchase() } };

/** A keychain in memory. While `locked` is set, every call is refused. */
export function memoryKeychain(entitlement?: object) {
  const unlock = () => {
    if (keychain.locked) {
      throw new Error('The keychain is locked');
    }
  };
  const keychain = {
    text: entitlement ? JSON.stringify(entitlement) : null,
    locked: false,
    async read() {
      unlock();
      return keychain.text;
    },
    async write(text) {
      unlock();
      keychain.text = text;
    },
  };
  return keychain;
}
