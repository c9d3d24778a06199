import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { z } from 'zod';

/** Apple's root also issues certificates to third parties, which lack these extensions. */
const INTERMEDIATE_EXTENSION_ID = '1.2.840.113635.100.6.2.1';
const LEAF_EXTENSION_ID = '1.2.840.113635.100.6.11.1';

const headerSchema = z.object({ x5c: z.array(z.base64()).length(3) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

function hasExtension(certificate: X509Certificate, extensionId: string): boolean {
  const { extensions } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions?.some(({ extnID }) => extnID === extensionId) ?? false;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

/**
 * Returns the payload of an App Store JWS, or null unless its certificate chain leads to
 * `trustedRoot`. The root that the JWS itself supplies is ignored.
 */
export async function verifySignedPayload(
  jws: string,
  trustedRoot: X509Certificate,
): Promise<object | null> {
  try {
    const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
    const [leaf, intermediate] = x5c.map(
      (text) => new X509Certificate(Buffer.from(text, 'base64')),
    );
    const verified = await jwtVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    const payload = payloadSchema.parse(verified.payload);
    const isTrusted =
      isIssuedBy(intermediate, trustedRoot) &&
      isIssuedBy(leaf, intermediate) &&
      hasExtension(intermediate, INTERMEDIATE_EXTENSION_ID) &&
      hasExtension(leaf, LEAF_EXTENSION_ID) &&
      [leaf, intermediate, trustedRoot].every((certificate) =>
        isValidAt(certificate, payload.signedDate),
      );
    return isTrusted ? payload : null;
  } catch {
    // No step performs I/O, so every error means that the JWS is malformed or forged.
    return null;
  }
}
