/** The entry of the process that rebuilds the graphs. */
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { ModelFiles } from '../model-loading.ts';
import { parseWhisperMetadata } from '../whisper/metadata.ts';
import { getGraphPaths } from './cache.ts';
import { buildConformerGraph } from './conformer-graph.ts';
import { buildDecoderGraph } from './decoder-graph.ts';
import { buildEncoderGraph } from './encoder-graph.ts';
import { PublishedModel } from './published-model.ts';
import { verifyGraphs } from './self-test.ts';
import { buildVoiceActivityGraph } from './voice-activity-graph.ts';

async function writeGraphs(files: ModelFiles): Promise<void> {
  const outputPaths = getGraphPaths(files.graphDirectory);
  const encoder = new PublishedModel(files.whisperEncoder);
  const metadata = parseWhisperMetadata(encoder.metadata);
  await writeFile(outputPaths.metadata, JSON.stringify(metadata));
  await writeFile(outputPaths.encoder, buildEncoderGraph(encoder, metadata));
  await writeFile(
    outputPaths.decoder,
    buildDecoderGraph(new PublishedModel(files.whisperDecoder), metadata),
  );
  await writeFile(outputPaths.conformer, buildConformerGraph(new PublishedModel(files.conformer)));
  await writeFile(
    outputPaths.voiceActivity,
    buildVoiceActivityGraph(new PublishedModel(files.voiceActivity)),
  );
}

/** Creates `files.graphDirectory` atomically, and only if the graphs pass the self-test. */
export async function buildGraphs(files: ModelFiles): Promise<void> {
  await mkdir(dirname(files.graphDirectory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${files.graphDirectory}-`);
  try {
    const stagedFiles = { ...files, graphDirectory: stagingDirectory };
    await writeGraphs(stagedFiles);
    await verifyGraphs(stagedFiles);
    await rename(stagingDirectory, files.graphDirectory);
  } catch (error) {
    const wasBuiltByAnotherProcess = existsSync(files.graphDirectory);
    if (!wasBuiltByAnotherProcess) throw error;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
