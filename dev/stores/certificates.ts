import 'reflect-metadata';
import { webcrypto, X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { AUTHORITY_MARK, SIGNER_MARK } from '@waxwing/api/billing/app-store/signed-data';
import { SignJWT } from 'jose';

const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);

interface Traits {
  name: string;
  ca: boolean;
  mark?: string;
  notAfter?: Date;
}

interface Holder {
  name: string;
  key: webcrypto.CryptoKey;
  certificate: X509Certificate;
}

async function certify({ name, ca, mark, notAfter }: Traits, issuer?: Holder): Promise<Holder> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(P256, false, ['sign']);
  const { rawData } = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: notAfter ?? new Date('2100-01-01'),
    publicKey,
    signingKey: issuer?.key ?? privateKey,
    signingAlgorithm: P256,
    extensions: [
      new BasicConstraintsExtension(ca),
      ...(mark ? [new Extension(mark, false, DER_NULL)] : []),
    ],
  });
  return { name, key: privateKey, certificate: new X509Certificate(Buffer.from(rawData)) };
}

export const createRoot = () => certify({ name: 'Local root', ca: true });

/** A chain in the shape of the App Store's. Tests spoil it with `flaws`. */
export async function createChain(
  root: Holder,
  flaws: { authority?: Partial<Traits>; signer?: Partial<Traits> } = {},
) {
  const authority = await certify(
    { name: 'Local authority', ca: true, mark: AUTHORITY_MARK, ...flaws.authority },
    root,
  );
  const signer = await certify(
    { name: 'Local store', ca: false, mark: SIGNER_MARK, ...flaws.signer },
    authority,
  );
  const x5c = [signer, authority, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );
  return {
    x5c,
    sign: (payload: object, chain = x5c) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c: chain }).sign(signer.key),
  };
}
