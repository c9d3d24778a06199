import { describe, expect, it } from 'vitest';
import { runCli } from '../support/cli.ts';
import { hasTranslationModels } from './support/models.ts';

function runTranslateCommand(targetLanguage: string, input: string) {
  const env = { ...process.env, TRANSLATION_ALLOW_DOWNLOADS: 'false', TRANSLATION_SERVER_URL: '' };
  return runCli(['translate', '--from', 'en', '--to', targetLanguage], { env, input });
}

describe('cli translate', () => {
  it.runIf(hasTranslationModels())(
    'prints one line for each line of a file with a byte order mark and CRLF',
    () => {
      const result = runTranslateCommand(
        'es',
        '\uFEFFGood morning. Thank you.\r\n\r\nWe are late.\r\n',
      );

      expect(result).toMatchObject({
        status: 0,
        stdout: 'Buenos días. Gracias.\n\nLlegamos tarde.\n',
      });
    },
  );

  it('exits with 1 and names an unsupported pair', () => {
    const result = runTranslateCommand('xx', 'Hello.\n');

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'No model translates sourceLanguage "en" to targetLanguage "xx"\n',
    });
  });
});
