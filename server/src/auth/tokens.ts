import { createHash, randomBytes } from 'node:crypto';

export const SECRET_SIZE_BYTES = 32;

export function generateToken(): string {
  return randomBytes(SECRET_SIZE_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
