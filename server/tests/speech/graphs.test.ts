import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildGraphs } from '../../src/engines/speech/graphs/build-worker.ts';
import { getGraphPaths } from '../../src/engines/speech/graphs/cache.ts';
import { buildConformerGraph } from '../../src/engines/speech/graphs/conformer-graph.ts';
import { buildDecoderGraph } from '../../src/engines/speech/graphs/decoder-graph.ts';
import { buildEncoderGraph } from '../../src/engines/speech/graphs/encoder-graph.ts';
import { PublishedModel } from '../../src/engines/speech/graphs/published-model.ts';
import { verifyGraphs } from '../../src/engines/speech/graphs/self-test.ts';
import { buildVoiceActivityGraph } from '../../src/engines/speech/graphs/voice-activity-graph.ts';
import type { ModelFiles } from '../../src/engines/speech/model-loading.ts';
import { getModelPaths } from '../../src/engines/speech/settings.ts';
import {
  getWhisperLanguageCode,
  listWhisperLanguages,
} from '../../src/engines/speech/whisper/languages.ts';
import type { WhisperMetadata } from '../../src/engines/speech/whisper/metadata.ts';
import { hasSpeechModels, SETTINGS } from './real-resources.ts';

/** Stands for an export whose layers are named differently. */
class MisnamedModel extends PublishedModel {
  override getLinearParameters(modulePath: string) {
    return super.getLinearParameters(modulePath.replace(/(?<=[._])3\b/, '4'));
  }

  override getInitializer(name: string) {
    return super.getInitializer(name.replace('weight_hh', 'weight_ih'));
  }
}

describe.runIf(hasSpeechModels())('the rebuilt graphs', () => {
  let directory: string;
  let files: ModelFiles;
  let metadata: WhisperMetadata;

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'cuefinch-graphs-'));
    files = { ...getModelPaths(SETTINGS), graphDirectory: join(directory, 'valid') };
    await buildGraphs(files);
    metadata = JSON.parse(await readFile(getGraphPaths(files.graphDirectory).metadata, 'utf8'));
  });
  afterAll(() => rm(directory, { recursive: true }));

  it('have a token for exactly the offered languages', () => {
    const offeredCodes = new Set(listWhisperLanguages('base').map(getWhisperLanguageCode));

    expect(offeredCodes).toEqual(new Set(Object.keys(metadata.languageTokens)));
  });

  it.each([
    ['encoder', 'whisperEncoder', buildEncoderGraph],
    ['decoder', 'whisperDecoder', buildDecoderGraph],
    ['conformer', 'conformer', buildConformerGraph],
    ['voiceActivity', 'voiceActivity', buildVoiceActivityGraph],
  ] as const)(
    'fail the self-test when one %s layer has the wrong weights',
    async (graphName, fileKey, buildGraph) => {
      const graphDirectory = join(directory, graphName);
      await cp(files.graphDirectory, graphDirectory, { recursive: true });
      await writeFile(
        getGraphPaths(graphDirectory)[graphName],
        buildGraph(new MisnamedModel(files[fileKey]), metadata),
      );

      await expect(verifyGraphs({ ...files, graphDirectory })).rejects.toThrow(
        'failed its self-test',
      );
    },
  );
});
