import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';
import { X509Certificate } from 'node:crypto';
import { newKeys } from './keys';

/** Apple's verifier looks for these two extensions. */
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const RECEIPT_SIGNER_MARK = '1.2.840.113635.100.6.11.1';

function party(name: string, isAuthority: boolean, marks: string[]) {
  return { name: `/CN=Test ${name}`, isAuthority, marks, ...newKeys() };
}

type Party = ReturnType<typeof party>;

function certify(subject: Party, issuer: Party): string {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: issuer.name },
    subject: { str: subject.name },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: [
      { extname: 'basicConstraints', cA: subject.isAuthority },
      ...subject.marks.map(extname => ({ extname, extn: { null: '' } })),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw.toString('base64');
}

/** Signs as the App Store does, under a new chain of three certificates. */
export function newSigner() {
  const root = party('root', true, []);
  const intermediate = party('intermediate', true, [INTERMEDIATE_MARK]);
  const leaf = party('signer', false, [RECEIPT_SIGNER_MARK]);
  const rootCertificate = certify(root, root);
  const x5c = [
    certify(leaf, intermediate),
    certify(intermediate, root),
    rootCertificate,
  ];
  return {
    rootCertificate,
    sign: (payload: object) =>
      jwt.sign(payload, leaf.privateKey, {
        algorithm: 'ES256',
        header: { alg: 'ES256', x5c },
      }),
  };
}

export type Signer = ReturnType<typeof newSigner>;
