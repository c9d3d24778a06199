import { describe, expect, it } from 'vitest';
import { runCli } from '../support/cli.ts';
import { hasTranslationModels } from './support/models.ts';

function runTranslateCommand(targetLanguage: string, input: string | Buffer) {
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

  it('exits with 1 and names the line that is not UTF-8', () => {
    const result = runTranslateCommand('es', Buffer.from('Hello.\nA café.\n', 'latin1'));

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('Line 2'),
    });
  });

  it('exits with 1 and lists the language codes when one is unknown', () => {
    const result = runTranslateCommand('zh', 'Hello.\n');

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('zh-Hans') });
  });

  it('exits with 1 and names an unsupported pair', () => {
    const result = runTranslateCommand('cy', 'Hello.\n');

    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'No model translates sourceLanguage "en" to targetLanguage "cy"\n',
    });
  });
});
