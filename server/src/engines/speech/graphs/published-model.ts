import { readFileSync } from 'node:fs';
import onnxProto, { type onnx } from 'onnx-proto';

/**
 * The export numbers the modules that share a name in order of use, with no suffix on the first.
 */
export function getModulePath(moduleName: string, occurrenceIndex: number): string {
  return occurrenceIndex === 0 ? `/${moduleName}` : `/${moduleName}_${occurrenceIndex}`;
}

export function readFloats(tensor: onnx.ITensorProto): Float32Array {
  if (!tensor.rawData?.length) return Float32Array.from(tensor.floatData ?? []);
  // The copy aligns the bytes, as Float32Array requires.
  return new Float32Array(new Uint8Array(tensor.rawData).buffer);
}

/** Includes those of subgraphs, such as the branches of an `If` node. */
function listInitializers(graph?: onnx.IGraphProto | null): onnx.ITensorProto[] {
  const attributes = graph?.node?.flatMap((node) => node.attribute ?? []) ?? [];
  return [...(graph?.initializer ?? []), ...attributes.flatMap(({ g }) => listInitializers(g))];
}

/** Read access to the weights of an ONNX file as its publisher exported it. */
export class PublishedModel {
  readonly metadata: Record<string, string>;
  private readonly initializerByName: Map<unknown, onnx.ITensorProto>;
  private readonly inputsByNodeName: Map<unknown, string[]>;

  constructor(private readonly path: string) {
    const { graph, metadataProps } = onnxProto.onnx.ModelProto.decode(readFileSync(path));
    this.metadata = Object.fromEntries(
      metadataProps.map(({ key, value }) => [key ?? '', value ?? '']),
    );
    this.initializerByName = new Map(
      listInitializers(graph).map((tensor) => [tensor.name, tensor]),
    );
    this.inputsByNodeName = new Map(graph?.node?.map((node) => [node.name, node.input ?? []]));
  }

  getInitializer(name: string): onnx.ITensorProto {
    const tensor = this.initializerByName.get(name);
    if (!tensor) throw new Error(`${this.path} has no initializer "${name}"`);
    return tensor;
  }

  /**
   * Most exported weights have generated names, so they are found through the node that reads them.
   */
  getNodeInput(nodeName: string, inputIndex: number): onnx.ITensorProto {
    const inputs = this.inputsByNodeName.get(nodeName);
    if (!inputs) throw new Error(`${this.path} has no node "${nodeName}"`);
    return this.getInitializer(inputs[inputIndex]);
  }

  /**
   * Returns a linear layer's weight, scale, zero point and, if it has one, bias.
   * `modulePath` is the prefix of the layer's node names, such as "/query_2".
   */
  getLinearParameters(modulePath: string): onnx.ITensorProto[] {
    const weight = this.getNodeInput(`${modulePath}/MatMul_quant`, 1);
    const biasNodeName = `${modulePath}/Add`;
    return [
      weight,
      this.getInitializer(String(weight.name).replace('_quantized', '_scale')),
      this.getNodeInput(`${modulePath}/MatMul_quant`, 3),
      ...(this.inputsByNodeName.has(biasNodeName) ? [this.getNodeInput(biasNodeName, 0)] : []),
    ];
  }
}
