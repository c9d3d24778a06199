import type { RequestListener } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import {
  combineTranslators,
  createTranslator,
} from '../../src/engines/translation/create-translator.ts';
import type { TranslationSettings } from '../../src/engines/translation/settings.ts';
import { createFakeTranslator } from '../support/fake-translator.ts';
import { startLocalServer } from './support/local-server.ts';
import { createLocalCatalog, createModelDirectory, OFFLINE_SETTINGS } from './support/models.ts';

const acceptRequest: RequestListener = (_request, response) => response.end('not a model');
const dropConnection: RequestListener = (request) => request.socket.destroy();

/** The translator has the English-to-Spanish model and may download from `publisher`. */
async function createTranslatorWithPublisher(
  publisher: RequestListener,
  overrides: Partial<TranslationSettings> = {},
) {
  const settings = {
    ...OFFLINE_SETTINGS,
    modelDirectory: createModelDirectory('bergamot-en-es'),
    isDownloadAllowed: true,
    ...overrides,
  };
  return createTranslator(settings, createLocalCatalog(await startLocalServer(publisher)));
}

describe('listLanguagePairs', () => {
  it('offers 57 targets for each of 58 languages when the publisher is reachable', async () => {
    const translator = await createTranslatorWithPublisher(acceptRequest);

    const pairs = await translator.listLanguagePairs();

    expect(Object.values(pairs).map(({ length }) => length)).toEqual(Array(58).fill(57));
  });

  it('offers the models named tl as fil', async () => {
    const translator = await createTranslatorWithPublisher(acceptRequest);

    expect((await translator.listLanguagePairs()).en).toContain('fil');
  });

  it('offers only installed pairs when the publisher is unreachable', async () => {
    const translator = await createTranslatorWithPublisher(dropConnection);

    expect(await translator.listLanguagePairs()).toEqual({ en: ['es'] });
  });

  it('does not contact the publisher when downloads are not allowed', async () => {
    const publisher = vi.fn(acceptRequest);
    const translator = await createTranslatorWithPublisher(publisher, { isDownloadAllowed: false });

    await translator.listLanguagePairs();

    expect(publisher).not.toHaveBeenCalled();
  });

  it('contacts the publisher once for repeated calls', async () => {
    const publisher = vi.fn(acceptRequest);
    const translator = await createTranslatorWithPublisher(publisher);
    await translator.listLanguagePairs();

    await translator.listLanguagePairs();

    expect(publisher).toHaveBeenCalledOnce();
  });

  it('offers the pairs that installed models reach through English', async () => {
    const modelDirectory = createModelDirectory('bergamot-es-en', 'bergamot-en-zh-Hans');

    const pairs = await createTranslator({
      ...OFFLINE_SETTINGS,
      modelDirectory,
    }).listLanguagePairs();

    expect(pairs).toEqual({ en: ['zh-Hans'], es: ['zh-Hans', 'en'] });
  });

  it('adds the languages of the chat-completions server', async () => {
    const chatServer = { baseUrl: await startLocalServer(dropConnection), languages: ['en', 'cy'] };
    const translator = await createTranslatorWithPublisher(dropConnection, { chatServer });

    expect(await translator.listLanguagePairs()).toEqual({ en: ['es', 'cy'], cy: ['en'] });
  });
});

describe('translate without a usable model', () => {
  const request = { sourceLanguage: 'en', targetLanguage: 'de', sentences: ['Hello.'] };

  it('names a pair that has no model', async () => {
    const translator = await createTranslatorWithPublisher(acceptRequest);

    await expect(translator.translate({ ...request, targetLanguage: 'cy' })).rejects.toThrow(
      'No model translates sourceLanguage "en" to targetLanguage "cy"',
    );
  });

  it('names the missing model when downloads are not allowed', async () => {
    const translator = await createTranslatorWithPublisher(acceptRequest, {
      isDownloadAllowed: false,
    });

    await expect(translator.translate(request)).rejects.toThrow('download-models bergamot-en-de');
  });

  it('rejects a download whose checksum differs', async () => {
    const translator = await createTranslatorWithPublisher(acceptRequest);

    await expect(translator.translate(request)).rejects.toThrow('SHA-256 mismatch for model.ende');
  });
});

describe('combineTranslators', () => {
  it.each([
    ['es', 'preferred'],
    ['cy', 'fallback'],
  ])('translates into %s with the %s translator', async (targetLanguage, expectedText) => {
    const translator = combineTranslators(
      createFakeTranslator({ languages: ['en', 'es'], translateSentence: () => 'preferred' }),
      createFakeTranslator({ languages: ['en', 'es', 'cy'], translateSentence: () => 'fallback' }),
    );

    const [{ text }] = await translator.translate({
      sourceLanguage: 'en',
      targetLanguage,
      sentences: ['Hello.'],
    });

    expect(text).toBe(expectedText);
  });
});
