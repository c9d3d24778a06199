export function doubleSamples(samples: Float32Array): Float32Array {
  return samples.map((sample) => 2 * sample);
}

export function readVariable(name: string): string | undefined {
  return process.env[name];
}

export function throwError(message: string): never {
  throw new Error(message);
}

export function exitProcess(exitCode: number): never {
  process.exit(exitCode);
}
