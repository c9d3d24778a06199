/** The paragraphs of the default test project, and texts that tests type into it. */

export const FIRST_PARAGRAPH =
  'Listen to the sounds of the machine. It has been running since before the harbour was built.';

export const SECOND_PARAGRAPH = 'Does it ever stop? Every day here sounds the same to me.';

export const THIRD_PARAGRAPH =
  'Only in winter, when the ferry stays in port and the crew goes home.';

/** `SECOND_PARAGRAPH` with "stop?" replaced by "rest?". */
export const CORRECTED_PARAGRAPH = 'Does it ever rest? Every day here sounds the same to me.';

export const FIFTY_CHARACTER_LINE = 'It has been running since before the harbour rose.';
