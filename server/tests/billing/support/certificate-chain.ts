import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { SignJWT } from 'jose';

interface Signer {
  name: x509.Name;
  privateKey: KeyObject;
}

type CertificateChain = ReturnType<typeof createCertificateChain>;

const COMMON_NAME_ID = '2.5.4.3';
const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

function createExtensions(isAuthority: boolean, markerId?: string) {
  const constraints = AsnConvert.serialize(new x509.BasicConstraints({ cA: isAuthority }));
  const extensions = [
    { extnID: x509.id_ce_basicConstraints, extnValue: new OctetString(constraints) },
  ];
  if (markerId) extensions.push({ extnID: markerId, extnValue: new OctetString(ASN1_NULL) });
  return new x509.Extensions(extensions.map((extension) => new x509.Extension(extension)));
}

/** Without `issuer`, the certificate is self-signed. */
function issueCertificate(commonName: string, extensions: x509.Extensions, issuer?: Signer) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const value = new x509.AttributeValue({ utf8String: commonName });
  const attribute = new x509.AttributeTypeAndValue({ type: COMMON_NAME_ID, value });
  const name = new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
  const signer = issuer ?? { name, privateKey };

  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: new Uint8Array([1]).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: signer.name,
    subject: name,
    validity: new x509.Validity({
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2090-01-01'),
    }),
    subjectPublicKeyInfo: AsnConvert.parse(
      publicKey.export({ type: 'spki', format: 'der' }),
      x509.SubjectPublicKeyInfo,
    ),
    extensions,
  });
  const signature = sign(
    'sha256',
    Buffer.from(AsnConvert.serialize(tbsCertificate)),
    signer.privateKey,
  );
  const signatureValue = new Uint8Array(signature).buffer;
  const encoded = AsnConvert.serialize(
    new x509.Certificate({ tbsCertificate, signatureAlgorithm: ECDSA_WITH_SHA256, signatureValue }),
  );
  return { name, privateKey, certificate: new X509Certificate(Buffer.from(encoded)) };
}

/** Issues a root, an intermediate and a leaf, by default in the form of the App Store's. */
export function createCertificateChain({
  intermediateMarkerId = '1.2.840.113635.100.6.2.1',
  leafMarkerId = '1.2.840.113635.100.6.11.1',
  isIntermediateAuthority = true,
} = {}) {
  const root = issueCertificate('Root', createExtensions(true));
  const intermediateExtensions = createExtensions(isIntermediateAuthority, intermediateMarkerId);
  const intermediate = issueCertificate('Intermediate', intermediateExtensions, root);
  const leaf = issueCertificate('Leaf', createExtensions(false, leafMarkerId), intermediate);
  return { root, intermediate, leaf };
}

export function signPayload({ leaf, intermediate, root }: CertificateChain, payload: object) {
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.raw.toString('base64'),
  );
  return new SignJWT({ signedDate: Date.now(), ...payload })
    .setProtectedHeader({ alg: 'ES256', x5c })
    .sign(leaf.privateKey);
}
