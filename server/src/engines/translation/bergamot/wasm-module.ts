import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';

/** A C++ object in the WebAssembly heap, which the garbage collector does not free. */
export interface NativeObject {
  delete(): void;
}

interface NativeVector<Item> extends NativeObject {
  push_back(item: Item): void;
  get(index: number): Item;
}

export interface AlignedMemory extends NativeObject {
  getByteArrayView(): Int8Array;
}

interface ResponseOptions {
  alignment: boolean;
  html: boolean;
  qualityScores: boolean;
}

interface NativeResponse extends NativeObject {
  getTranslatedText(): string;
}

interface BlockingService extends NativeObject {
  translate(
    model: NativeObject,
    texts: NativeVector<string>,
    options: NativeVector<ResponseOptions>,
  ): NativeVector<NativeResponse>;
}

interface BergamotModule {
  AlignedMemory: new (sizeBytes: number, alignmentBytes: number) => AlignedMemory;
  AlignedMemoryList: new () => NativeVector<AlignedMemory>;
  BlockingService: new (options: { cacheSize: number }) => BlockingService;
  TranslationModel: new (
    configYaml: string,
    weights: AlignedMemory,
    shortlist: AlignedMemory,
    vocabularies: NativeVector<AlignedMemory>,
    qualityModel: null,
  ) => NativeObject;
  VectorResponseOptions: new () => NativeVector<ResponseOptions>;
  VectorString: new () => NativeVector<string>;
}

const MODULE_PATH = '@browsermt/bergamot-translator/worker/bergamot-translator-worker';

/** Firefox supplies these matrix routines natively. Elsewhere the binary's own exports are used. */
const GEMM_EXPORT_BY_IMPORT = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

type GemmFunction = (...values: number[]) => void;

function instantiateBinary(
  binary: WebAssembly.Module,
  imports: WebAssembly.Imports,
): WebAssembly.Instance {
  const gemmImports = Object.entries(GEMM_EXPORT_BY_IMPORT).map(
    ([importName, exportName]): [string, GemmFunction] => [
      importName,
      (...values) => (instance.exports[exportName] as GemmFunction)(...values),
    ],
  );
  const instance = new WebAssembly.Instance(binary, {
    ...imports,
    wasm_gemm: Object.fromEntries(gemmImports),
  });
  return instance;
}

/**
 * Evaluates the package's Emscripten script. The package's own entry point is not used, because
 * it calls `require` from an ES module, which Node rejects, and contacts a remote model registry.
 */
export async function loadBergamotModule(): Promise<BergamotModule> {
  const require = createRequire(import.meta.url);
  const script = await readFile(require.resolve(`${MODULE_PATH}.js`), 'utf8');
  const binary = await WebAssembly.compile(await readFile(require.resolve(`${MODULE_PATH}.wasm`)));

  return new Promise((resolve) => {
    // The script adds the native classes to this object.
    const emscriptenModule: object = {
      print: console.error,
      instantiateWasm: (
        imports: WebAssembly.Imports,
        receiveInstance: (instance: WebAssembly.Instance) => void,
      ) => receiveInstance(instantiateBinary(binary, imports)),
      onRuntimeInitialized: () => resolve(emscriptenModule as BergamotModule),
    };
    compileFunction(script, ['Module']).call(undefined, emscriptenModule);
  });
}
