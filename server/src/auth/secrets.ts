import {createHash, randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

const deriveKey = promisify<string, string, number, Buffer>(scrypt);
const KEY_LENGTH = 32;

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so a fast unsalted hash is sufficient and can be indexed. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Hashes a short secret, such as a sign-in code or PIN, as `salt:key`. */
export async function hashSecret(secret: string): Promise<string> {
  const salt = randomBytes(16).toString('hex');
  const key = await deriveKey(secret, salt, KEY_LENGTH);
  return `${salt}:${key.toString('hex')}`;
}

export async function verifySecret(secret: string, secretHash: string): Promise<boolean> {
  const [salt = '', expectedKey = ''] = secretHash.split(':');
  return timingSafeEqual(await deriveKey(secret, salt, KEY_LENGTH), Buffer.from(expectedKey, 'hex'));
}
