import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 16;

/** In hexadecimal, because messaging apps leave a final `-` or `_` out of a link. */
export function createToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
