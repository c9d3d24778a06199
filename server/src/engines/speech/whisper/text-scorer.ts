/** Another model's judgement of texts for the same audio, in units of log-probability. */
export interface TextScorer {
  /** Scores the start of a transcript. Returns null if the model cannot judge `continuation`. */
  scoreContinuation(text: string, continuation: string): number | null;
  scoreComplete(text: string): number;
  /** Is positive if the words of `continuation` sound like the speech that follows `text`. */
  measureSupport(text: string, continuation: string): number;
}
