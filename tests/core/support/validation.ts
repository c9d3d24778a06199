import type { CueContext } from '../../../core/cues/style.ts';
import { validateCue } from '../../../core/cues/validation.ts';
import type { CueContent } from '../../../core/model.ts';

export function validateCues(cues: readonly CueContent[], context: CueContext) {
  return cues.map((_, index) => validateCue(cues, index, context));
}
