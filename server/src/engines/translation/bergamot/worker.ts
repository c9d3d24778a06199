import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { loadBergamotModule, type AlignedMemory, type NativeObject } from './wasm-module.ts';

export interface ModelPaths {
  weightsPath: string;
  /** One shared vocabulary, or the source vocabulary followed by the target vocabulary. */
  vocabularyPaths: string[];
}

export interface WorkerTask {
  /** Applied in order: the output of one model is the input of the next. */
  models: ModelPaths[];
  htmlSentences: string[];
}

const WEIGHTS_ALIGNMENT_BYTES = 256;
const VOCABULARY_ALIGNMENT_BYTES = 64;

/** `ssplit-mode: sentence` disables Bergamot's own splitter, which ends a sentence at "Mr.". */
const MARIAN_CONFIG_YAML = `
beam-size: 1
normalize: 1
word-penalty: 0
max-length-break: 128
mini-batch-words: 256
workspace: 128
max-length-factor: 2
skip-cost: true
cpu-threads: 0
quiet: true
quiet-translation: true
gemm-precision: int8shiftAlphaAll
alignment: soft
ssplit-mode: sentence
`;

const bergamot = await loadBergamotModule();
const service = new bergamot.BlockingService({ cacheSize: 0 });

/** Keyed by `weightsPath`. The pool frees models by replacing the process. */
const loadedModels = new Map<string, NativeObject>();

/** Reads straight into the heap, because a `Buffer` of the file would add to the peak memory. */
function readIntoHeap(path: string, alignmentBytes: number): AlignedMemory {
  const descriptor = openSync(path, 'r');
  const memory = new bergamot.AlignedMemory(fstatSync(descriptor).size, alignmentBytes);
  readSync(descriptor, memory.getByteArrayView());
  closeSync(descriptor);
  return memory;
}

function loadModel({ weightsPath, vocabularyPaths }: ModelPaths): NativeObject {
  const weights = readIntoHeap(weightsPath, WEIGHTS_ALIGNMENT_BYTES);
  const emptyShortlist = new bergamot.AlignedMemory(0, VOCABULARY_ALIGNMENT_BYTES);
  const vocabularies = vocabularyPaths.map((path) =>
    readIntoHeap(path, VOCABULARY_ALIGNMENT_BYTES),
  );
  const vocabularyList = new bergamot.AlignedMemoryList();
  for (const vocabulary of vocabularies) vocabularyList.push_back(vocabulary);

  const model = new bergamot.TranslationModel(
    MARIAN_CONFIG_YAML,
    weights,
    emptyShortlist,
    vocabularyList,
    null,
  );
  // The model has taken ownership of the buffers, so this frees only their empty containers.
  for (const container of [weights, emptyShortlist, vocabularyList, ...vocabularies]) {
    container.delete();
  }
  return model;
}

function getModel(paths: ModelPaths): NativeObject {
  const model = loadedModels.get(paths.weightsPath) ?? loadModel(paths);
  loadedModels.set(paths.weightsPath, model);
  return model;
}

function applyModel(htmlSentences: string[], model: ModelPaths): string[] {
  const nativeModel = getModel(model);
  const texts = new bergamot.VectorString();
  const options = new bergamot.VectorResponseOptions();
  for (const html of htmlSentences) {
    texts.push_back(html);
    options.push_back({ alignment: false, html: true, qualityScores: false });
  }

  const responses = service.translate(nativeModel, texts, options);
  const translations = htmlSentences.map((_, index) => {
    const response = responses.get(index);
    const translation = response.getTranslatedText();
    response.delete();
    return translation;
  });
  for (const vector of [texts, options, responses]) vector.delete();
  return translations;
}

/** The worker pool's entry point. Blocks its process until every sentence is translated. */
export default function translateHtml({ models, htmlSentences }: WorkerTask): string[] {
  try {
    return models.reduce(applyModel, htmlSentences);
  } catch (error) {
    // The WebAssembly heap is unusable after an abort, so the pool must replace this process.
    console.error(error);
    process.exit(1);
  }
}
