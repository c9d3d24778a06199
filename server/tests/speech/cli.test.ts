import { describe, expect, it } from 'vitest';
import { runCli } from '../support/cli.ts';
import { hasReferenceData } from '../support/optional-resources.ts';
import { hasSpeechModels, SENTENCE_PATH } from './real-resources.ts';

describe('cli download-models', () => {
  it('fails for a name that is not in the catalogue', () => {
    expect(runCli(['download-models', 'unknown'])).toMatchObject({
      status: 1,
      stderr: 'The model catalogue has no entry with name "unknown"\n',
    });
  });
});

describe.runIf(hasSpeechModels() && hasReferenceData())('cli transcribe', () => {
  it('reports an unreadable file and prints the transcript of the next', () => {
    const files = ['package.json', SENTENCE_PATH];

    const { status, stdout, stderr } = runCli(['transcribe', '--language', 'en', ...files]);

    expect(status).toBe(1);
    expect(stderr).toContain('package.json: This file could not be read as video or audio.');
    expect(JSON.parse(stdout)).toMatchObject({
      file: SENTENCE_PATH,
      frameRate: { numerator: 25, denominator: 1 },
      segments: [{ speaker: 'Speaker 1' }],
      cues: expect.arrayContaining([
        expect.objectContaining({ text: expect.stringContaining('prevailing') }),
      ]),
    });
  });
});
