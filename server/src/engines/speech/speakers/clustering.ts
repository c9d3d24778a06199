import { calculateDotProduct, normalizeVector, scaleVector, sumVectors } from '../vectors.ts';
import { splitIntoGroups } from '../words.ts';
import type { VoiceObservation } from './voice-samples.ts';

/** Similarity is relative to cohesion: about 1 for one person, and below 0.4 for two. */
const MIN_SAME_SPEAKER_SIMILARITY = 0.55;
const MIN_VARIATION_SIMILARITY = 0.45;
/** Applies when the user states more speakers than the other thresholds find. */
const STRICT_SAME_SPEAKER_SIMILARITY = 0.75;
/** Assumed for a single phrase, which has no other to be compared with. */
const TYPICAL_COHESION = 0.8;

const MAX_VARIATION_SEC = 15;
const MAX_VARIATION_FRACTION = 0.1;
const MIN_SPEAKER_SEC = 1.5;
/** Shorter phrases are assigned to a speaker, but are too noisy to define one. */
const MIN_SEED_SEC = 1;
/** Clustering is cubic, so a long recording is clustered in batches, and then their results. */
const BATCH_SIZE = 200;

interface Cluster {
  /** The least-squares estimate of the speaker's true direction. */
  centroid: Float32Array;
  weight: number;
  /** The weighted mean dot product between the cluster's own phrases. */
  cohesion: number;
  durationSec: number;
}

function createCluster({ direction, reliability, durationSec }: VoiceObservation): Cluster {
  return {
    centroid: scaleVector(direction, 1 / reliability),
    weight: reliability ** 2,
    cohesion: TYPICAL_COHESION,
    durationSec,
  };
}

function combineClusters(first: Cluster, second: Cluster): Cluster {
  const weight = first.weight + second.weight;
  const firstShare = first.weight / weight;
  const secondShare = second.weight / weight;
  return {
    centroid: sumVectors([
      scaleVector(first.centroid, firstShare),
      scaleVector(second.centroid, secondShare),
    ]),
    weight,
    cohesion:
      firstShare ** 2 * first.cohesion +
      secondShare ** 2 * second.cohesion +
      2 * firstShare * secondShare * calculateDotProduct(first.centroid, second.centroid),
    durationSec: first.durationSec + second.durationSec,
  };
}

interface ClusterPair {
  first: Cluster;
  second: Cluster;
  similarity: number;
}

function listPairs(first: Cluster, others: readonly Cluster[]): ClusterPair[] {
  return others.map((second) => ({
    first,
    second,
    similarity:
      calculateDotProduct(first.centroid, second.centroid) /
      Math.sqrt(first.cohesion * second.cohesion),
  }));
}

/** Agglomerative clustering with weighted average linkage. */
function mergeSimilarClusters(initialClusters: Cluster[], minSimilarity: number): Cluster[] {
  let clusters = initialClusters;
  let pairs = clusters.flatMap((cluster, index) => listPairs(cluster, clusters.slice(0, index)));
  while (pairs.length > 0) {
    const { first, second, similarity } = pairs.reduce((best, pair) =>
      pair.similarity > best.similarity ? pair : best,
    );
    if (similarity < minSimilarity) break;

    const isUnmerged = (cluster: Cluster): boolean => cluster !== first && cluster !== second;
    const merged = combineClusters(first, second);
    const others = clusters.filter(isUnmerged);
    pairs = pairs
      .filter((pair) => isUnmerged(pair.first) && isUnmerged(pair.second))
      .concat(listPairs(merged, others));
    clusters = [...others, merged];
  }
  return clusters;
}

/** A person's voice varies, so a little speech that resembles a main speaker is that speaker. */
function isVoiceVariation(cluster: Cluster, clusters: readonly Cluster[]): boolean {
  if (cluster.durationSec > MAX_VARIATION_SEC) return false;
  const largerClusters = clusters.filter(
    ({ durationSec }) => cluster.durationSec < MAX_VARIATION_FRACTION * durationSec,
  );
  return listPairs(cluster, largerClusters).some(
    ({ similarity }) => similarity >= MIN_VARIATION_SIMILARITY,
  );
}

function findDistinctSpeakers(initialClusters: Cluster[]): Cluster[] {
  const clusters = mergeSimilarClusters(initialClusters, MIN_SAME_SPEAKER_SIMILARITY);
  return clusters.filter((cluster) => !isVoiceVariation(cluster, clusters));
}

function findSimilarSpeakers(initialClusters: Cluster[]): Cluster[] {
  return mergeSimilarClusters(initialClusters, STRICT_SAME_SPEAKER_SIMILARITY);
}

/** Returns the clusters with enough speech to be a speaker, the longest first. */
function clusterInBatches(
  seeds: readonly Cluster[],
  findSpeakers: (clusters: Cluster[]) => Cluster[],
): Cluster[] {
  const batchClusters = splitIntoGroups(
    seeds,
    (_seed, _previous, batch) => batch.length === BATCH_SIZE,
  )
    .flatMap(findSpeakers)
    .filter(({ durationSec }) => durationSec >= MIN_SPEAKER_SEC);
  return findSpeakers(batchClusters).toSorted(
    (first, second) => second.durationSec - first.durationSec,
  );
}

/**
 * Returns a centroid of unit length for each speaker, and at most `speakerCount` if that is given.
 */
export function findSpeakerCentroids(
  observations: readonly VoiceObservation[],
  speakerCount?: number,
): Float32Array[] {
  const seeds = observations
    .filter(({ durationSec }) => durationSec >= MIN_SEED_SEC)
    .map(createCluster);
  let clusters = clusterInBatches(seeds, findDistinctSpeakers);
  if (speakerCount !== undefined && clusters.length < speakerCount) {
    clusters = clusterInBatches(seeds, findSimilarSpeakers);
  }
  return clusters.slice(0, speakerCount).map(({ centroid }) => normalizeVector(centroid));
}
