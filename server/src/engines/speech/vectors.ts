export function calculateSum(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

export function calculateMean(values: ArrayLike<number>): number {
  return calculateSum(values) / values.length;
}

export function subtractMean(values: Float32Array): Float32Array {
  const mean = calculateMean(values);
  const centered = new Float32Array(values.length);
  for (let index = 0; index < values.length; index++) centered[index] = values[index] - mean;
  return centered;
}

export function calculateDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

export function sumVectors(vectors: readonly Float32Array[]): Float32Array {
  const sum = new Float32Array(vectors[0].length);
  for (const vector of vectors) {
    for (let index = 0; index < sum.length; index++) sum[index] += vector[index];
  }
  return sum;
}

export function scaleVector(vector: Float32Array, factor: number): Float32Array {
  const scaled = new Float32Array(vector.length);
  for (let index = 0; index < vector.length; index++) scaled[index] = factor * vector[index];
  return scaled;
}

export function calculateNorm(vector: Float32Array): number {
  return Math.sqrt(calculateDotProduct(vector, vector));
}

export function normalizeVector(vector: Float32Array): Float32Array {
  return scaleVector(vector, 1 / calculateNorm(vector));
}

/** Returns the index of the first maximum. */
export function findMaximumIndex(values: ArrayLike<number>): number {
  let maximumIndex = 0;
  let maximum = values[0];
  for (let index = 1; index < values.length; index++) {
    if (values[index] > maximum) {
      maximumIndex = index;
      maximum = values[index];
    }
  }
  return maximumIndex;
}

/** Returns views of the rows of a row-major matrix. */
export function splitRows(matrix: Float32Array, columnCount: number): Float32Array[] {
  return Array.from({ length: matrix.length / columnCount }, (_, rowIndex) =>
    matrix.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** `result` must have the total length of `vectors`. */
export function concatenateVectors(
  vectors: readonly Float32Array[],
  result: Float32Array = new Float32Array(calculateSum(vectors.map(({ length }) => length))),
): Float32Array {
  let offset = 0;
  for (const vector of vectors) {
    result.set(vector, offset);
    offset += vector.length;
  }
  return result;
}
