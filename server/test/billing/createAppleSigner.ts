import 'reflect-metadata';

import { webcrypto } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

export const BUNDLE_ID = 'app.oncemore';
export const APP_APPLE_ID = 6_400_000_001;

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

export interface AppleSigner {
  rootCertificate: Buffer;
  sign(payload: JWTPayload): Promise<string>;
}

interface ChainOptions {
  leafOid?: string;
  leafNotAfter?: Date;
}

interface Issuer {
  name: string;
  keys: webcrypto.CryptoKeyPair;
  der: Buffer;
}

async function issueCertificate(
  name: string,
  issuer: Issuer | null,
  extensions: Extension[],
  notAfter = new Date('2099-01-01'),
): Promise<Issuer> {
  const keys = await webcrypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2020-01-01'),
    notAfter,
    signingAlgorithm: KEY_ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { name, keys, der: Buffer.from(certificate.rawData) };
}

/** Generates a root, an intermediate and a leaf with the extensions of the App Store's chain. */
export async function createAppleSigner(options: ChainOptions = {}): Promise<AppleSigner> {
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const root = await issueCertificate('CN=Test Root', null, [authority]);
  const intermediate = await issueCertificate('CN=Test Intermediate', root, [
    authority,
    new Extension(APPLE_INTERMEDIATE_OID, false, ASN1_NULL),
  ]);
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    intermediate,
    [new Extension(options.leafOid ?? APPLE_LEAF_OID, false, ASN1_NULL)],
    options.leafNotAfter,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    sign: (payload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey),
  };
}
