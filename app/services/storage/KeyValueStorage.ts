/** The part of AsyncStorage that the app uses. */
export interface StringStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** JSON values under one key prefix. Android cannot read back a value above about 2 MB. */
export class KeyValueStorage {
  constructor(
    private readonly strings: StringStorage,
    private readonly prefix: string,
    /** Once this aborts, writes are discarded. */
    private readonly signal?: AbortSignal,
  ) {}

  createScope(name: string): KeyValueStorage {
    return new KeyValueStorage(this.strings, `${this.prefix}${name}/`, this.signal);
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.strings.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** Leaves out keys that have no value. */
  async readMany<Value>(keys: readonly string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    if (keys.length === 0) return values;
    for (const [key, text] of await this.strings.multiGet(keys.map((key) => this.prefix + key))) {
      if (text !== null) values.set(key.slice(this.prefix.length), JSON.parse(text) as Value);
    }
    return values;
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    return (await this.readMany<Value>([key])).get(key);
  }

  async readAll<Value>(): Promise<Map<string, Value>> {
    return this.readMany<Value>(await this.listKeys());
  }

  async writeMany(entries: readonly (readonly [string, unknown])[]): Promise<void> {
    if (entries.length === 0 || this.signal?.aborted) return;
    await this.strings.multiSet(
      entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
  }

  write(key: string, value: unknown): Promise<void> {
    return this.writeMany([[key, value]]);
  }

  async remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.strings.multiRemove(keys.map((key) => this.prefix + key));
  }

  async clear(): Promise<void> {
    await this.remove(await this.listKeys());
  }
}
