import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';

const OFFSET_KEY = 'clockOffsetMs';
/** A longer round trip makes the estimated offset too imprecise. */
const MAX_ROUND_TRIP_MS = 5000;

/** Estimates the server's time, so that a wrong device clock does not decide which save is later. */
export class ServerClock {
  private offsetMs = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly getDeviceTimeMs: () => number,
  ) {}

  async load(): Promise<void> {
    this.offsetMs = (await this.storage.read<number>(OFFSET_KEY)) ?? 0;
  }

  getTimestamp(): string {
    return new Date(this.getDeviceTimeMs() + this.offsetMs).toISOString();
  }

  /** Runs `sendRequest` and corrects the offset from its response, by Cristian's algorithm. */
  async measureRequest<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAtMs = this.getDeviceTimeMs();
    const response = await sendRequest();
    const roundTripMs = this.getDeviceTimeMs() - sentAtMs;
    const offsetMs = Math.round(Date.parse(response.serverTime) - sentAtMs - roundTripMs / 2);
    if (roundTripMs <= MAX_ROUND_TRIP_MS && Math.abs(offsetMs - this.offsetMs) > roundTripMs) {
      this.offsetMs = offsetMs;
      await this.storage.write(OFFSET_KEY, offsetMs);
    }
    return response;
  }
}
