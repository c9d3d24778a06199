import { describe, expect, it } from 'vitest';
import { readTranslationSettings } from '../../src/engines/translation/settings.ts';

const TRANSLATION_SERVER_URL = 'http://translation.test/v1/';

describe('readTranslationSettings', () => {
  it('uses the defaults for unset and empty variables', () => {
    const settings = readTranslationSettings({
      MODEL_DIRECTORY: '/models',
      TRANSLATION_PROCESS_COUNT: '',
      TRANSLATION_SERVER_URL: '',
    });

    expect(settings).toEqual({
      modelDirectory: '/models',
      isDownloadAllowed: true,
      processCount: 2,
      chatServer: null,
    });
  });

  it('reads the address and languages of the chat-completions server', () => {
    const { chatServer } = readTranslationSettings({
      TRANSLATION_SERVER_URL,
      TRANSLATION_SERVER_LANGUAGES: 'en, cy',
    });

    expect(chatServer).toEqual({ baseUrl: 'http://translation.test/v1', languages: ['en', 'cy'] });
  });

  it('rejects a server address without a language list', () => {
    expect(() => readTranslationSettings({ TRANSLATION_SERVER_URL })).toThrow(
      'TRANSLATION_SERVER_LANGUAGES',
    );
  });

  it('names an unknown language code', () => {
    const environment = { TRANSLATION_SERVER_URL, TRANSLATION_SERVER_LANGUAGES: 'en,welsh' };

    expect(() => readTranslationSettings(environment)).toThrow('Unknown language code "welsh"');
  });
});
