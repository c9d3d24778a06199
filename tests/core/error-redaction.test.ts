import { redactError } from '../../core/error-redaction.ts';

it('keeps only the type, the code and the call sites', () => {
  const error = Object.assign(new TypeError('Bad word:\n  at the harbour'), { code: 'E_WORD' });
  error.stack = 'TypeError: Bad word:\n  at the harbour\n    at saveWord (main.js:1:20)';
  expect(redactError(error)).toMatchObject({
    message: 'TypeError E_WORD',
    stack: 'TypeError E_WORD\n    at saveWord (main.js:1:20)',
  });
});

it('omits the content of a thrown string', () => {
  expect(redactError('maya@example.test').message).toBe('A thrown value of type string');
});
