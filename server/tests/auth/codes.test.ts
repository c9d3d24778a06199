import { expect, it } from 'vitest';
import { generateCode, hashCode } from '../../src/auth/codes.ts';

it('generates groups of four characters without I, L, O or U', () => {
  expect(generateCode(100)).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){100}$/);
});

it.each(['10ab-cd12', '10ABCD12', ' 10AB CD12 ', 'lOAB-CDI2'])(
  'reads "%s" as 10AB-CD12',
  (text) => {
    expect(hashCode(text)).toEqual(hashCode('10AB-CD12'));
  },
);
