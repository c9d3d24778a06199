import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
export const { FLOAT, INT32, INT64 } = TensorProto.DataType;

const IR_VERSION = 9;
const MICROSOFT_DOMAIN = 'com.microsoft';
const OPERATOR_SETS = [
  { domain: '', version: 20 },
  { domain: MICROSOFT_DOMAIN, version: 1 },
];
const MICROSOFT_OPERATORS = new Set(['DynamicQuantizeMatMul', 'MultiHeadAttention']);

type TensorData = Float32Array | Uint8Array | BigInt64Array;
export type Attributes = Record<string, number | number[] | string>;

function getDataType(data: TensorData): onnx.TensorProto.DataType {
  if (data instanceof Float32Array) return FLOAT;
  return data instanceof Uint8Array ? TensorProto.DataType.UINT8 : TensorProto.DataType.INT64;
}

function encodeAttributes(attributes: Attributes): onnx.IAttributeProto[] {
  const { INT, INTS, STRING } = AttributeProto.AttributeType;
  return Object.entries(attributes).map(([name, value]) => {
    if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
    return Array.isArray(value) ? { name, type: INTS, ints: value } : { name, type: INT, i: value };
  });
}

/** Assembles an ONNX graph. A value is identified by its name, which each `add` method returns. */
export class GraphBuilder {
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];

  /** A string in `dimensions` names a dimension whose size varies between runs. */
  addInput(name: string, elemType: number, dimensions: (number | string)[]): string {
    const dim = dimensions.map((size) =>
      typeof size === 'string' ? { dimParam: size } : { dimValue: size },
    );
    this.inputs.push({ name, type: { tensorType: { elemType, shape: { dim } } } });
    return name;
  }

  addOutput(name: string, value: string, elemType = FLOAT): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType } } });
  }

  addInitializer(tensor: onnx.ITensorProto): string {
    const name = `initializer${this.initializers.length}`;
    this.initializers.push({ ...tensor, name });
    return name;
  }

  addConstant(data: TensorData, dimensions: number[]): string {
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    return this.addInitializer({ dims: dimensions, dataType: getDataType(data), rawData });
  }

  addScalar(value: number): string {
    return this.addConstant(Float32Array.of(value), []);
  }

  addIntegers(values: number[]): string {
    return this.addConstant(BigInt64Array.from(values, BigInt), [values.length]);
  }

  addNode(opType: string, inputs: string[], attributes: Attributes = {}): string {
    return this.addMultiOutputNode(opType, inputs, 1, attributes)[0];
  }

  addMultiOutputNode(
    opType: string,
    inputs: string[],
    outputCount: number,
    attributes: Attributes = {},
  ): string[] {
    const outputs = Array.from(
      { length: outputCount },
      (_, index) => `${opType}${this.nodes.length}.${index}`,
    );
    this.nodes.push({
      opType,
      domain: MICROSOFT_OPERATORS.has(opType) ? MICROSOFT_DOMAIN : '',
      input: inputs,
      output: outputs,
      attribute: encodeAttributes(attributes),
    });
    return outputs;
  }

  addReshape(value: string, shape: number[]): string {
    return this.addNode('Reshape', [value, this.addIntegers(shape)]);
  }

  addTranspose(value: string, permutation: number[]): string {
    return this.addNode('Transpose', [value], { perm: permutation });
  }

  /** Splits axis 1 of `value` into `partCount` equal parts. */
  addSplit(value: string, partCount: number): string[] {
    return this.addMultiOutputNode('Split', [value], partCount, {
      axis: 1,
      num_outputs: partCount,
    });
  }

  serializeModel(): Uint8Array {
    return ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: OPERATOR_SETS,
      graph: {
        name: 'graph',
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}
