import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

// Node cannot issue certificates, and this way no private key is committed.
const TAG = { integer: 2, bits: 3, oid: 6, text: 12, time: 23, set: 49 };
const SEQUENCE_TAG = 48;
const ECDSA_WITH_SHA256 = Buffer.from('2a8648ce3d040302', 'hex');
const COMMON_NAME = Buffer.from('550403', 'hex');

function der(tag: number, ...parts: Buffer[]): Buffer {
  const content = Buffer.concat(parts);
  const { length } = content;
  const size =
    length < 128
      ? [length]
      : length < 256
        ? [0x81, length]
        : [0x82, Math.floor(length / 256), length % 256];
  return Buffer.concat([Buffer.from([tag, ...size]), content]);
}

const sequence = (...parts: Buffer[]): Buffer => der(SEQUENCE_TAG, ...parts);

export function selfSignedCertificate(): { key: string; cert: string } {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const algorithm = sequence(der(TAG.oid, ECDSA_WITH_SHA256));
  const name = sequence(
    der(
      TAG.set,
      sequence(
        der(TAG.oid, COMMON_NAME),
        der(TAG.text, Buffer.from('localhost')),
      ),
    ),
  );
  const validity = sequence(
    der(TAG.time, Buffer.from('200101000000Z')),
    der(TAG.time, Buffer.from('491231000000Z')),
  );
  const serial = der(TAG.integer, Buffer.from([1]));
  const keyInfo = publicKey.export({ type: 'spki', format: 'der' });
  const claims = sequence(serial, algorithm, name, validity, name, keyInfo);
  const signature = sign('sha256', claims, privateKey);
  const signed = sequence(
    claims,
    algorithm,
    der(TAG.bits, Buffer.from([0]), signature),
  );
  return {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    cert: new X509Certificate(signed).toString(),
  };
}
