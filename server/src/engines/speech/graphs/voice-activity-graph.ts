import { ACTIVITY_CONTEXT_SIZE, ACTIVITY_WINDOW_SIZE } from '../audio/voice-activity.ts';
import { FLOAT } from './graph-builder.ts';
import { LayerBuilder } from './layer-builder.ts';
import type { PublishedModel } from './published-model.ts';

const FOURIER_STRIDE = 128;
const ENCODER_STRIDES = [1, 2, 2, 1];
export const ACTIVITY_STATE_SIZE = 128;
/** ONNX's input, output, forget and cell gates, as indexes into PyTorch's order. */
const GATE_ORDER = [0, 3, 1, 2];

/** Returns a one-dimensional kernel for the frames of a `[1, channels, frames, steps]` input. */
function addKernel(graph: LayerBuilder, name: string): string {
  return graph.addNode('Unsqueeze', [graph.copyInitializer(name), graph.addIntegers([3])]);
}

function addMagnitudeSpectrum(graph: LayerBuilder, windows: string): string {
  const padding = graph.addIntegers([0, 0, 0, ACTIVITY_CONTEXT_SIZE]);
  const padded = graph.addNode('Pad', [windows, padding], { mode: 'reflect' });
  const columns = graph.addNode('Unsqueeze', [
    graph.addTranspose(padded, [1, 0]),
    graph.addIntegers([0, 1]),
  ]);
  const basis = addKernel(graph, '16k/stft.forward_basis_buffer');
  const spectrum = graph.addNode('Conv', [columns, basis], { strides: [FOURIER_STRIDE, 1] });
  const squares = graph.addNode('Mul', [spectrum, spectrum]);
  const power = graph.addNode('Add', graph.addSplit(squares, 2));
  return graph.addNode('Sqrt', [power]);
}

/** Turns `[1, channels, 1, steps]` into `[steps, ACTIVITY_STATE_SIZE]`. */
function addRecurrence(graph: LayerBuilder, input: string): string {
  const addGates = (name: string, shape: number[]): string => {
    const gates = graph.addReshape(graph.copyInitializer(`16k/decoder.rnn.${name}`), [
      GATE_ORDER.length,
      -1,
    ]);
    return graph.addReshape(graph.addNode('Gather', [gates, graph.addIntegers(GATE_ORDER)]), shape);
  };
  const weights = ['weight_ih', 'weight_hh'].map((name) =>
    addGates(name, [1, -1, ACTIVITY_STATE_SIZE]),
  );
  const biases = ['bias_ih', 'bias_hh'].map((name) => addGates(name, [1, -1]));

  const steps = graph.addTranspose(graph.addReshape(input, [1, 0, -1]), [2, 0, 1]);
  const states = graph.addNode(
    'LSTM',
    [steps, ...weights, graph.addNode('Concat', biases, { axis: 1 })],
    { hidden_size: ACTIVITY_STATE_SIZE },
  );
  return graph.addReshape(states, [-1, ACTIVITY_STATE_SIZE]);
}

/**
 * Builds Silero's 16 kHz model for any number of consecutive steps, where the published graph takes
 * one step a call. Its input is `windows`, and its output `probabilities`.
 */
export function buildVoiceActivityGraph(source: PublishedModel): Uint8Array {
  const graph = new LayerBuilder(source);
  const windows = graph.addInput('windows', FLOAT, ['steps', ACTIVITY_WINDOW_SIZE]);

  let state = addMagnitudeSpectrum(graph, windows);
  for (const [layerIndex, stride] of ENCODER_STRIDES.entries()) {
    const prefix = `16k/encoder.${layerIndex}.reparam_conv`;
    const convolved = graph.addNode(
      'Conv',
      [state, addKernel(graph, `${prefix}.weight`), graph.copyInitializer(`${prefix}.bias`)],
      { pads: [1, 0, 1, 0], strides: [stride, 1] },
    );
    state = graph.addNode('Relu', [convolved]);
  }

  const logits = graph.addNode('Gemm', [
    graph.addNode('Relu', [addRecurrence(graph, state)]),
    graph.addReshape(graph.copyInitializer('16k/decoder.decoder.2.weight'), [-1, 1]),
    graph.copyInitializer('16k/decoder.decoder.2.bias'),
  ]);
  graph.addOutput('probabilities', graph.addNode('Sigmoid', [logits]));
  return graph.serializeModel();
}
