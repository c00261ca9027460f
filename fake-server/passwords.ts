/* eslint-disable no-bitwise */
import { createHash, pbkdf2Sync } from 'node:crypto';

/** Where a password was set: the classic web UI, or anything using UTF-8. */
export type PasswordEncoding = 'webui' | 'utf8';

const SHIFTS = [7, 12, 17, 22, 5, 9, 14, 20, 4, 11, 16, 23, 6, 10, 15, 21];

const md5 = (text: string): Buffer => createHash('md5').update(text).digest();

function mix(step: number, b: number, c: number, d: number): [number, number] {
  switch (step >> 4) {
    case 0:
      return [(b & c) | (~b & d), step];
    case 1:
      return [(d & b) | (~d & c), 5 * step + 1];
    case 2:
      return [b ^ c ^ d, 3 * step + 5];
    default:
      return [c ^ (b | ~d), 7 * step];
  }
}

/**
 * The classic web UI packs UTF-16 units as if they were bytes, so a high byte
 * can spill into MD5's padding. No library takes such input: hence the rounds.
 */
function webUiMd5(text: string): Buffer {
  const words = new Int32Array((((text.length + 8) >> 6) + 1) * 16);
  for (let at = 0; at <= text.length; at++) {
    const unit = at < text.length ? text.charCodeAt(at) : 0x80;
    words[at >> 2] = (words[at >> 2] ?? 0) | (unit << (8 * (at % 4)));
  }
  words[words.length - 2] = text.length * 8;

  const digest = Buffer.from('0123456789abcdeffedcba9876543210', 'hex');
  const read = (word: number): number => digest.readInt32LE(4 * word);
  for (let block = 0; block < words.length; block += 16) {
    let [a, b, c, d] = [read(0), read(1), read(2), read(3)];
    for (let step = 0; step < 64; step++) {
      const [mixed, index] = mix(step, b, c, d);
      const sine = Math.floor(Math.abs(Math.sin(step + 1)) * 2 ** 32);
      const sum = (a + mixed + sine + (words[block + (index % 16)] ?? 0)) | 0;
      const shift = SHIFTS[(step >> 4) * 4 + (step % 4)] ?? 0;
      const rotated = (sum << shift) | (sum >>> (32 - shift));
      [a, b, c, d] = [d, (b + rotated) | 0, b, c];
    }
    [a, b, c, d].forEach((value, word) =>
      digest.writeInt32LE((read(word) + value) | 0, 4 * word),
    );
  }
  return digest;
}

/** What the server stores for an account. */
export function storedHash(
  password: string,
  encoding: PasswordEncoding,
  salt: string,
  rounds: number,
): string {
  const inner = (encoding === 'webui' ? webUiMd5 : md5)(salt + password);
  const key =
    rounds > 0 ? pbkdf2Sync(inner, salt, rounds, 32, 'sha256') : inner;
  return key.toString('hex');
}

/** The `password` field that a login with this challenge must carry. */
export const challengeAnswer = (rnd: string, hash: string): string =>
  md5(rnd + hash).toString('hex');
