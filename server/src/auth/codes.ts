import { randomInt } from 'node:crypto';
import { hashToken } from './tokens.ts';

/** Crockford's Base32, which omits I, L, O and U. Each character carries 5 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

/** Returns a random code for a user to type, such as 7KQ2-M9XD for a `groupCount` of 2. */
export function generateCode(groupCount: number): string {
  return Array.from({ length: groupCount }, generateGroup).join('-');
}

/** Ignores case, spaces and hyphens, and reads O as 0 and I or L as 1. */
export function hashCode(code: string): Buffer {
  return hashToken(
    code.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1'),
  );
}
