import { expect, it, onTestFinished } from 'vitest';
import { distributeFrames } from '../../../core/transcript/word-timing.ts';
import { createTranslator } from '../../src/engines/translation/create-translator.ts';
import { startTestServer } from '../support/test-server.ts';
import { hasTranslationModels, OFFLINE_SETTINGS } from '../translation-engine/support/models.ts';
import { TestProject } from './support.ts';

function createParagraph(text: string, startFrame: number) {
  const range = { startFrame, endFrame: startFrame + 60 };
  const words = text.split(' ').map((word) => ({ text: word, confidence: 1 }));
  return { ...range, speaker: 'Speaker 1', words: distributeFrames(words, range) };
}

it.runIf(hasTranslationModels())('translates Spanish to Chinese through English', async () => {
  const translator = createTranslator(OFFLINE_SETTINGS);
  const server = await startTestServer({ translator });
  onTestFinished(() => translator.close());
  onTestFinished(() => server.stop());
  const project = await TestProject.create(server, {
    language: 'es',
    segments: [
      createParagraph('El barco llega al puerto.', 25),
      createParagraph('Hace frío en invierno.', 200),
    ],
  });

  await project.translateInto('zh-Hans');

  expect(await project.listRows('cues', 'zh-Hans')).toMatchObject([
    { startFrame: 25, text: expect.stringContaining('港') },
    { startFrame: 200, text: expect.stringContaining('冬') },
  ]);
});
