import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { invariant } from 'es-toolkit';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also vouches for every developer's certificates. These marks set the store's apart.
export const SIGNER_MARK = '1.2.840.113635.100.6.11.1';
export const AUTHORITY_MARK = '1.2.840.113635.100.6.2.1';

const certificate = z.string().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));

const header = z.object({ x5c: z.tuple([certificate, certificate, certificate]) });

const dated = z.looseObject({ signedDate: z.int() });

const bears = ({ raw }: X509Certificate, mark: string) =>
  AsnConvert.parse(raw, Certificate).tbsCertificate.extensions?.some(
    ({ extnID }) => extnID === mark,
  );

const isIssuedBy = (issued: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && issued.issuer === issuer.subject && issued.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, at: number) =>
  Date.parse(validFrom) <= at && at <= Date.parse(validTo);

/** The payload of a JWS, if the App Store signed it under that root. Otherwise it throws. */
export async function openSignedData(jws: string, rootFingerprint: string): Promise<unknown> {
  const { x5c: chain } = header.parse(decodeProtectedHeader(jws));
  const [signer, authority, root] = chain;
  invariant(root.fingerprint256 === rootFingerprint, 'The root is not trusted.');
  invariant(isIssuedBy(authority, root) && isIssuedBy(signer, authority), 'The chain is broken.');
  invariant(bears(authority, AUTHORITY_MARK) && bears(signer, SIGNER_MARK), 'A mark is missing.');
  await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });

  // A receipt for a year's plan outlives the certificate that signed it.
  const payload = dated.parse(decodeJwt(jws));
  const wasValid = chain.every((link) => isValidAt(link, payload.signedDate));
  invariant(wasValid, 'A certificate was not valid at the time of signing.');
  return payload;
}
