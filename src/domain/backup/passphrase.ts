import * as v from 'valibot';

export const SHORTEST_PASSPHRASE = 8;
export const WRONG_PASSPHRASE = 'Incorrect passphrase';

/** Keyboards differ in how they compose accents, and some add a space after a word. */
export function plainPassphrase(typed: string): string {
  return typed.normalize('NFKC').trim();
}

export const newPassphraseSchema = v.pipe(
  v.object({
    passphrase: v.pipe(
      v.string(),
      v.transform(plainPassphrase),
      v.check(
        text => Array.from(text).length >= SHORTEST_PASSPHRASE,
        `Use at least ${SHORTEST_PASSPHRASE} characters`,
      ),
    ),
    again: v.pipe(v.string(), v.transform(plainPassphrase)),
  }),
  v.forward(
    v.check(
      ({ passphrase, again }) => passphrase === again,
      'The two passphrases don’t match',
    ),
    ['again'],
  ),
);
