import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { concatenateVectors, splitRows } from '../vectors.ts';
import type { WhisperMetadata } from './metadata.ts';

/** Less likely tokens hold too little probability for a bias or another model to select them. */
const CANDIDATE_COUNT = 100;

type Tensors = InferenceSession.ReturnType;

interface TokenNode {
  token: number;
  /** The tokens that precede this one in its sequence. */
  ancestors: TokenNode[];
  children: Map<number, TokenNode>;
}

export interface Candidate {
  token: number;
  logit: number;
}

interface PredictionRequest {
  tokens: readonly number[];
  /** A guess at the tokens that follow. It affects only the speed. */
  proposal?: readonly number[];
}

export type TokenPredictor = Pick<TokenDecoder, 'predictTokens'>;

/** Returns the number of values in one token's self-attention keys and values, in all layers. */
export function getCacheEntrySize(metadata: WhisperMetadata): number {
  return 2 * metadata.decoderLayerCount * metadata.decoderHeadCount * metadata.decoderHeadSize;
}

/** Lets each of `newNodes` attend only to its ancestors and itself. */
function createAttentionMask(pastNodes: TokenNode[], newNodes: TokenNode[]): Tensor {
  const nodes = [...pastNodes, ...newNodes];
  const rows = newNodes.map((node) =>
    Float32Array.from(nodes, (other) =>
      other === node || other === node.ancestors[other.ancestors.length] ? 0 : -Infinity,
    ),
  );
  return new Tensor(concatenateVectors(rows), [newNodes.length, nodes.length]);
}

function readCandidates({ candidates, logits }: Tensors, rowIndex: number): Candidate[] {
  const [, count] = logits.dims;
  return Array.from({ length: count }, (_, index) => ({
    token: Number(candidates.data[rowIndex * count + index]),
    logit: Number(logits.data[rowIndex * count + index]),
  }));
}

/**
 * Runs the rebuilt decoder on one encoded audio. Sequences are kept as a prefix tree, so that a
 * token is evaluated once, and one pass evaluates the new tokens of several sequences.
 */
export class TokenDecoder {
  private readonly rootNodes = new Map<number, TokenNode>();
  private readonly cacheEntryByNode = new Map<TokenNode, Float32Array>();
  private readonly candidatesByNode = new Map<TokenNode, Candidate[]>();
  /** Reused, because allocating megabytes for each pass triggers garbage collection. */
  private pastBuffer = new Float32Array(0);

  constructor(
    private readonly session: InferenceSession,
    private readonly audioTensors: Tensors,
    private readonly metadata: WhisperMetadata,
    private readonly candidateCount = CANDIDATE_COUNT,
  ) {}

  /**
   * Returns the likeliest tokens after each request. A pass costs little more for several tokens
   * than for one, so it also evaluates the proposals (speculative decoding). A later request that
   * follows a proposal then needs no pass.
   */
  async predictTokens(requests: readonly PredictionRequest[]): Promise<Candidate[][]> {
    const lastNodes = requests.flatMap(({ tokens }) => this.addSequence(tokens).slice(-1));
    const isPending = (node: TokenNode): boolean => !this.candidatesByNode.has(node);
    if (lastNodes.some(isPending)) {
      const nodes = requests.flatMap(({ tokens, proposal = [] }) =>
        this.addSequence([...tokens, ...proposal]).slice(tokens.length - 1),
      );
      await this.evaluateNodes(nodes.filter(isPending));
    }
    return lastNodes.map((node) => this.candidatesByNode.get(node) as Candidate[]);
  }

  /**
   * Returns the attention of `tokens` to the audio as `[head][token][audio position]`, for the
   * upper half of the layers, where the heads that follow the speech are.
   */
  async computeCrossAttention(tokens: readonly number[]): Promise<Float32Array[][]> {
    const { decoderLayerCount } = this.metadata;
    const outputNames = Array.from(
      { length: decoderLayerCount },
      (_, layerIndex) => `crossAttention${layerIndex}`,
    ).slice(decoderLayerCount / 2);
    const nodes = this.addSequence(tokens);
    const outputs = await this.runPass([], nodes, [0], outputNames);
    return Object.values(outputs).flatMap(({ data, dims: [, rowCount, columnCount] }) =>
      splitRows(data as Float32Array, rowCount * columnCount).map((head) =>
        splitRows(head, columnCount),
      ),
    );
  }

  /** Returns the node of each of `tokens`, and creates those that the tree lacks. */
  private addSequence(tokens: readonly number[]): TokenNode[] {
    const nodes: TokenNode[] = [];
    for (const token of tokens) {
      const siblings = nodes.at(-1)?.children ?? this.rootNodes;
      const node = siblings.get(token) ?? { token, ancestors: [...nodes], children: new Map() };
      siblings.set(token, node);
      nodes.push(node);
    }
    return nodes;
  }

  private async evaluateNodes(nodes: readonly TokenNode[]): Promise<void> {
    const requiredNodes = [...new Set(nodes.flatMap((node) => [...node.ancestors, node]))];
    const pastNodes = requiredNodes.filter((node) => this.cacheEntryByNode.has(node));
    const newNodes = requiredNodes.filter((node) => !this.cacheEntryByNode.has(node));
    const logitIndexes = nodes.map((node) => newNodes.indexOf(node));

    const outputNames = ['candidates', 'logits', 'cacheEntries'];
    const outputs = await this.runPass(pastNodes, newNodes, logitIndexes, outputNames);
    nodes.forEach((node, index) => this.candidatesByNode.set(node, readCandidates(outputs, index)));
    const entries = splitRows(
      outputs.cacheEntries.data as Float32Array,
      getCacheEntrySize(this.metadata),
    );
    newNodes.forEach((node, index) => this.cacheEntryByNode.set(node, entries[index]));
  }

  private gatherCacheEntries(nodes: readonly TokenNode[]): Tensor {
    const entrySize = getCacheEntrySize(this.metadata);
    const size = nodes.length * entrySize;
    if (size > this.pastBuffer.length) this.pastBuffer = new Float32Array(2 * size);
    const entries = nodes.map((node) => this.cacheEntryByNode.get(node) as Float32Array);
    const data = concatenateVectors(entries, this.pastBuffer.subarray(0, size));
    return new Tensor(data, [nodes.length, entrySize]);
  }

  private runPass(
    pastNodes: TokenNode[],
    newNodes: TokenNode[],
    logitIndexes: number[],
    outputNames: string[],
  ): Promise<Tensors> {
    const inputs = {
      ...this.audioTensors,
      pastEntries: this.gatherCacheEntries(pastNodes),
      tokens: new Tensor(Int32Array.from(newNodes, ({ token }) => token)),
      positions: new Tensor(Int32Array.from(newNodes, ({ ancestors }) => ancestors.length)),
      logitIndexes: new Tensor(Int32Array.from(logitIndexes)),
      candidateCount: new Tensor('int64', [this.candidateCount]),
      attentionMask: createAttentionMask(pastNodes, newNodes),
    };
    return this.session.run(inputs, outputNames);
  }
}
