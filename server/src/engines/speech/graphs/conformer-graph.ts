import { MEL_BIN_COUNT } from '../audio/features.ts';
import {
  addRelativeAttention,
  addRelativePositions,
  CONFORMER_WIDTH,
  type RelativePositions,
} from './conformer-attention.ts';
import { FLOAT, type Attributes } from './graph-builder.ts';
import { LayerBuilder } from './layer-builder.ts';
import { readFloats, type PublishedModel } from './published-model.ts';

const LAYER_COUNT = 16;
const DEPTHWISE_PADDING = 15;

/** Uses two-dimensional float convolution, for which ONNX Runtime has its fastest kernels. */
function addConvolution(
  graph: LayerBuilder,
  input: string,
  weightName: string,
  biasName: string,
  attributes: Attributes = {},
): string {
  const { dims, rawData } = graph.source.getInitializer(`${weightName}_quantized`);
  const [scale] = readFloats(graph.source.getInitializer(`${weightName}_scale`));
  const [zeroPoint] = graph.source.getInitializer(`${weightName}_zero_point`).int32Data ?? [];
  const weights = new Float32Array(rawData ?? []).map((value) => (value - zeroPoint) * scale);

  const shape = (dims ?? []).map(Number);
  const weight = graph.addConstant(weights, shape.length === 3 ? shape.toSpliced(2, 0, 1) : shape);
  return graph.addNode('Conv', [input, weight, graph.copyInitializer(biasName)], attributes);
}

function addNamedConvolution(
  graph: LayerBuilder,
  input: string,
  name: string,
  attributes?: Attributes,
): string {
  return addConvolution(graph, input, `${name}.weight`, `${name}.bias`, attributes);
}

/**
 * Applies `addLayers` to `[1, steps, width]` in the `[1, width, 1, steps]` layout of convolutions.
 */
function addChannelsFirst(
  graph: LayerBuilder,
  input: string,
  addLayers: (channels: string) => string,
): string {
  const heightAxis = graph.addIntegers([2]);
  const channels = graph.addNode('Unsqueeze', [graph.addTranspose(input, [0, 2, 1]), heightAxis]);
  return graph.addTranspose(graph.addNode('Squeeze', [addLayers(channels), heightAxis]), [0, 2, 1]);
}

function addSwish(graph: LayerBuilder, input: string): string {
  return graph.addNode('Mul', [input, graph.addNode('Sigmoid', [input])]);
}

function addSubsampling(graph: LayerBuilder, features: string): string {
  let image = graph.addNode('Unsqueeze', [
    graph.addTranspose(features, [0, 2, 1]),
    graph.addIntegers([1]),
  ]);
  for (const name of ['encoder.pre_encode.conv.0', 'encoder.pre_encode.conv.2']) {
    const attributes = { pads: [1, 1, 1, 1], strides: [2, 2] };
    image = graph.addNode('Relu', [addNamedConvolution(graph, image, name, attributes)]);
  }
  const steps = graph.addReshape(graph.addTranspose(image, [0, 2, 1, 3]), [0, 0, -1]);
  const projected = graph.addLinear(steps, '/pre_encode/out');
  return graph.addNode('Mul', [projected, graph.addScalar(Math.sqrt(CONFORMER_WIDTH))]);
}

function addHalfFeedForward(graph: LayerBuilder, input: string, modulePath: string): string {
  const activations = addSwish(graph, graph.addLinear(input, `${modulePath}/linear1`));
  const projected = graph.addLinear(activations, `${modulePath}/linear2`);
  return graph.addNode('Mul', [projected, graph.addScalar(0.5)]);
}

function addGatedLinearUnit(graph: LayerBuilder, channels: string): string {
  const [values, gates] = graph.addSplit(channels, 2);
  return graph.addNode('Mul', [values, graph.addNode('Sigmoid', [gates])]);
}

function addConvolutionModule(graph: LayerBuilder, input: string, layerIndex: number): string {
  const prefix = `encoder.layers.${layerIndex}.conv`;
  return addChannelsFirst(graph, input, (channels) => {
    const expanded = addNamedConvolution(graph, channels, `${prefix}.pointwise_conv1`);
    const filtered = addConvolution(
      graph,
      addGatedLinearUnit(graph, expanded),
      `ConvBnFusion_W_${prefix}.depthwise_conv.weight`,
      `ConvBnFusion_BN_B_${prefix}.batch_norm.mod.bias`,
      { group: CONFORMER_WIDTH, pads: [0, DEPTHWISE_PADDING, 0, DEPTHWISE_PADDING] },
    );
    return addNamedConvolution(graph, addSwish(graph, filtered), `${prefix}.pointwise_conv2`);
  });
}

function addConformerLayer(
  graph: LayerBuilder,
  input: string,
  layerIndex: number,
  positions: RelativePositions,
): string {
  const addNorm = (value: string, name: string): string =>
    graph.addLayerNorm(value, `encoder.layers.${layerIndex}.norm_${name}.mod`);
  const residualBlocks: Record<string, (normalized: string) => string> = {
    feed_forward1: (value) =>
      addHalfFeedForward(graph, value, `/layers.${layerIndex}/feed_forward1`),
    self_att: (value) => addRelativeAttention(graph, value, layerIndex, positions),
    conv: (value) => addConvolutionModule(graph, value, layerIndex),
    feed_forward2: (value) =>
      addHalfFeedForward(graph, value, `/layers.${layerIndex}/feed_forward2`),
  };

  let state = input;
  for (const [name, addBlock] of Object.entries(residualBlocks)) {
    state = graph.addNode('Add', [state, addBlock(addNorm(state, name))]);
  }
  return addNorm(state, 'out');
}

/**
 * Builds NeMo's small Conformer for one unpadded input, without the export's masks and shape
 * arithmetic. Its input is `features`, and its output `logProbabilities`.
 */
export function buildConformerGraph(source: PublishedModel): Uint8Array {
  const graph = new LayerBuilder(source);
  let state = addSubsampling(graph, graph.addInput('features', FLOAT, [1, MEL_BIN_COUNT, 'steps']));
  const positions = addRelativePositions(graph, state);
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex++) {
    state = addConformerLayer(graph, state, layerIndex, positions);
  }

  const logits = addChannelsFirst(graph, state, (channels) =>
    addNamedConvolution(graph, channels, 'decoder.decoder_layers.0'),
  );
  graph.addOutput('logProbabilities', graph.addNode('LogSoftmax', [logits]));
  return graph.serializeModel();
}
