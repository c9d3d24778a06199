import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { describe, expect, it, vi } from 'vitest';
import { splitRows } from '../../src/engines/speech/vectors.ts';
import { TokenDecoder } from '../../src/engines/speech/whisper/decoder.ts';
import { FAKE_METADATA } from './fake-whisper.ts';

/** A graph that caches each token, and whose one logit is the sum of the tokens attended to. */
async function runFakeGraph(inputs: Record<string, Tensor>) {
  const newTokens = [...(inputs.tokens.data as Int32Array)];
  const pastTokens = splitRows(inputs.pastEntries.data as Float32Array, 2).map(([token]) => token);
  const tokens = [...pastTokens, ...newTokens];
  const sums = splitRows(inputs.attentionMask.data as Float32Array, tokens.length).map((row) =>
    tokens.reduce((sum, token, index) => sum + token * Math.exp(row[index]), 0),
  );
  const logits = Float32Array.from(inputs.logitIndexes.data as Int32Array, (index) => sums[index]);
  const entries = Float32Array.from(newTokens.flatMap((token) => [token, token]));
  return {
    candidates: new Tensor(new BigInt64Array(logits.length)),
    logits: new Tensor(logits, [logits.length, 1]),
    cacheEntries: new Tensor(entries, [newTokens.length, 2]),
  };
}

function createDecoder() {
  const run = vi.fn(runFakeGraph);
  const session = { run } as unknown as InferenceSession;
  return { run, decoder: new TokenDecoder(session, {}, FAKE_METADATA) };
}

describe('TokenDecoder', () => {
  it('lets each sequence of a pass attend only to its own tokens', async () => {
    const { decoder } = createDecoder();

    const predictions = await decoder.predictTokens([{ tokens: [1, 20] }, { tokens: [1, 300] }]);

    expect(predictions.map(([{ logit }]) => logit)).toEqual([21, 301]);
  });

  it('ignores a proposal that the sequence did not follow', async () => {
    const { decoder } = createDecoder();
    await decoder.predictTokens([{ tokens: [1], proposal: [20, 300] }]);

    const [[{ logit }]] = await decoder.predictTokens([{ tokens: [1, 20, 4000] }]);

    expect(logit).toBe(4021);
  });

  it('needs no second pass for a sequence that follows the proposal', async () => {
    const { decoder, run } = createDecoder();
    await decoder.predictTokens([{ tokens: [1], proposal: [20, 300] }]);

    await decoder.predictTokens([{ tokens: [1, 20, 300] }]);

    expect(run).toHaveBeenCalledTimes(1);
  });
});
