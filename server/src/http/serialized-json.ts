/** JSON text in UTF-8. Nesting it copies no bytes, and the router sends it unchanged. */
export class SerializedJson {
  constructor(readonly chunks: readonly Buffer[]) {}
}

const COMMA = Buffer.from(',');

function joinItems(opening: string, items: (readonly Buffer[])[], closing: string): SerializedJson {
  const chunks = items.flatMap((item, index) => (index === 0 ? item : [COMMA, ...item]));
  return new SerializedJson([Buffer.from(opening), ...chunks, Buffer.from(closing)]);
}

export function serializeValue(value: unknown): SerializedJson {
  if (value instanceof SerializedJson) return value;
  return new SerializedJson([Buffer.from(JSON.stringify(value))]);
}

export function serializeArray(items: readonly SerializedJson[]): SerializedJson {
  const itemChunks = items.map(({ chunks }) => chunks);
  return joinItems('[', itemChunks, ']');
}

/** A value of `fields` may be a `SerializedJson`, and must not be undefined. */
export function serializeObject(fields: object): SerializedJson {
  const fieldChunks = Object.entries(fields).map(([name, value]) => [
    Buffer.from(`${JSON.stringify(name)}:`),
    ...serializeValue(value).chunks,
  ]);
  return joinItems('{', fieldChunks, '}');
}
