import { z } from 'zod';

const integer = z.coerce.number().int();
const list = z.string().transform((text) => text.split(','));

const metadataSchema = z
  .object({
    n_mels: integer,
    n_audio_layer: integer,
    n_audio_head: integer,
    n_audio_state: integer,
    n_text_layer: integer,
    n_text_head: integer,
    n_text_state: integer,
    n_text_ctx: integer,
    sot: integer,
    eot: integer,
    sot_prev: integer,
    transcribe: integer,
    no_timestamps: integer,
    non_speech_tokens: list,
    all_language_codes: list,
    all_language_tokens: list,
  })
  .transform((fields) => ({
    melBinCount: fields.n_mels,
    encoderLayerCount: fields.n_audio_layer,
    encoderHeadCount: fields.n_audio_head,
    encoderHeadSize: fields.n_audio_state / fields.n_audio_head,
    decoderLayerCount: fields.n_text_layer,
    decoderHeadCount: fields.n_text_head,
    decoderHeadSize: fields.n_text_state / fields.n_text_head,
    maxTokenCount: fields.n_text_ctx,
    startToken: fields.sot,
    /** Also the number of text tokens: every token from this one on is a special token. */
    endToken: fields.eot,
    promptToken: fields.sot_prev,
    transcribeToken: fields.transcribe,
    noTimestampsToken: fields.no_timestamps,
    nonSpeechTokens: fields.non_speech_tokens.map(Number),
    languageTokens: Object.fromEntries(
      fields.all_language_codes.map((code, index) => [
        code,
        Number(fields.all_language_tokens[index]),
      ]),
    ),
  }));

export type WhisperMetadata = z.infer<typeof metadataSchema>;

/** Parses the metadata properties of the published encoder. */
export function parseWhisperMetadata(properties: unknown): WhisperMetadata {
  return metadataSchema.parse(properties);
}
