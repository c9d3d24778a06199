import pinnedModels from './catalog.json' with { type: 'json' };

export interface ModelFile {
  name: string;
  /** Absent when the file is a member of the model's archive. */
  url?: string;
  /** `sizeBytes` and `sha256` are absent when no copy of the file has been verified. */
  sizeBytes?: number;
  sha256?: string;
}

export interface Model {
  /** Also the name of the model's subdirectory in the model directory. */
  name: string;
  /** A `.tar.bz2` archive with `files` in one top-level directory. */
  archiveUrl?: string;
  files: ModelFile[];
}

export const WHISPER_SIZES = ['base', 'small', 'medium', 'large-v3', 'turbo'] as const;
export type WhisperSize = (typeof WHISPER_SIZES)[number];

const WHISPER_RELEASE_URL = 'https://github.com/k2-fsa/sherpa-onnx/releases/download/asr-models';

export function getWhisperModelName(size: WhisperSize): string {
  return `sherpa-onnx-whisper-${size}`;
}

export function getWhisperFileNames(
  size: WhisperSize,
): Record<'encoder' | 'decoder' | 'tokens', string> {
  return {
    encoder: `${size}-encoder.int8.onnx`,
    decoder: `${size}-decoder.int8.onnx`,
    tokens: `${size}-tokens.txt`,
  };
}

function describeUnpinnedWhisperModel(size: WhisperSize): Model {
  const name = getWhisperModelName(size);
  return {
    name,
    archiveUrl: `${WHISPER_RELEASE_URL}/${name}.tar.bz2`,
    files: Object.values(getWhisperFileNames(size)).map((fileName) => ({ name: fileName })),
  };
}

export const MODEL_CATALOG: readonly Model[] = [
  ...pinnedModels,
  ...WHISPER_SIZES.filter((size) => size !== 'base').map(describeUnpinnedWhisperModel),
];

export function getModel(name: string): Model {
  const model = MODEL_CATALOG.find((candidate) => candidate.name === name);
  if (!model) throw new Error(`The model catalogue has no entry with name "${name}"`);
  return model;
}
