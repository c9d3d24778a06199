import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { headersSchema, type MediaHeaders } from './probe-headers.ts';
import { addPacket, PACKET_ENTRIES, type Packet, type PacketSummary } from './probe-packets.ts';
import { buildInputArguments, streamProgramOutput } from './process.ts';

/** In compact JSON, the fields of one packet are on one line, and `flags` is the last. */
const PACKET_FIELDS_PATTERN = /"stream_index".*"flags": "[^"]*"/;
const HEADERS_START = '"streams": [';

interface ProbeReport {
  headers: MediaHeaders;
  packetsByStream: Map<number, PacketSummary>;
}

/**
 * Reads the headers, and every packet's timestamp because headers can omit or misstate a duration.
 * ffprobe prints the packets first. There can be millions, so they are summarised line by line.
 */
export async function readProbeReport(
  mediaPath: string,
  signal?: AbortSignal,
): Promise<ProbeReport> {
  const output = streamProgramOutput(
    'ffprobe',
    [
      ...buildInputArguments(mediaPath),
      ...['-show_entries', PACKET_ENTRIES, '-show_streams', '-show_format'],
      ...['-of', 'json=compact=1'],
    ],
    { signal },
  );

  const packetsByStream = new Map<number, PacketSummary>();
  let headersText = '';
  for await (const line of createInterface({ input: Readable.from(output) })) {
    if (headersText !== '' || line.includes(HEADERS_START)) {
      headersText += line;
      continue;
    }
    const packetFields = PACKET_FIELDS_PATTERN.exec(line)?.[0];
    if (packetFields) addPacket(packetsByStream, JSON.parse(`{${packetFields}}`) as Packet);
  }
  return { headers: headersSchema.parse(JSON.parse(`{${headersText}`)), packetsByStream };
}
