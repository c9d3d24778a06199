import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import type { ModelPaths } from '../settings.ts';

/** Increase this after any change to the graphs, so that cached ones are not reused. */
const GRAPH_VERSION = 5;

/** Returns a directory whose name changes with `GRAPH_VERSION` and with the published files. */
export function getGraphDirectory(cacheDirectory: string, paths: ModelPaths): string {
  const fingerprints = [
    paths.whisperEncoder,
    paths.whisperDecoder,
    paths.conformer,
    paths.voiceActivity,
  ].map((path) => {
    const { size, mtimeMs } = statSync(path);
    return `${size}:${mtimeMs}`;
  });
  const hash = createHash('sha256').update(fingerprints.join()).digest('hex');
  return join(cacheDirectory, `v${GRAPH_VERSION}-${hash}`);
}

export function getGraphPaths(
  graphDirectory: string,
): Record<'encoder' | 'decoder' | 'metadata' | 'conformer' | 'voiceActivity', string> {
  return {
    encoder: join(graphDirectory, 'encoder.onnx'),
    decoder: join(graphDirectory, 'decoder.onnx'),
    metadata: join(graphDirectory, 'metadata.json'),
    conformer: join(graphDirectory, 'conformer.onnx'),
    voiceActivity: join(graphDirectory, 'voice-activity.onnx'),
  };
}
