/** The rate of all decoded audio. Inference processes import it without loading the decoder. */
export const SAMPLE_RATE = 16_000;
