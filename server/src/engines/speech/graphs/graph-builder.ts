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
export type Attributes = Record<string, number | number[]>;

function getDataType(data: TensorData): onnx.TensorProto.DataType {
  if (data instanceof Float32Array) return FLOAT;
  return data instanceof Uint8Array ? TensorProto.DataType.UINT8 : TensorProto.DataType.INT64;
}

function encodeAttributes(attributes: Attributes): onnx.IAttributeProto[] {
  return Object.entries(attributes).map(([name, value]) =>
    Array.isArray(value)
      ? { name, type: AttributeProto.AttributeType.INTS, ints: value }
      : { name, type: AttributeProto.AttributeType.INT, i: value },
  );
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

  addOutput(name: string, value: string): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType: FLOAT } } });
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
    const outputName = `${opType}${this.nodes.length}`;
    this.nodes.push({
      opType,
      domain: MICROSOFT_OPERATORS.has(opType) ? MICROSOFT_DOMAIN : '',
      input: inputs,
      output: [outputName],
      attribute: encodeAttributes(attributes),
    });
    return outputName;
  }

  addReshape(value: string, shape: number[]): string {
    return this.addNode('Reshape', [value, this.addIntegers(shape)]);
  }

  addTranspose(value: string, permutation: number[]): string {
    return this.addNode('Transpose', [value], { perm: permutation });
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
