/** Limits that the app and the server both apply. */

export const FREE_TRIAL_MINUTES = 15;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;

export const MAX_TITLE_LENGTH = 120;
export const MAX_MEDIA_DURATION_SEC = 6 * 60 * 60;
export const MAX_MEDIA_SIZE_BYTES = 5_000_000_000;
export const MAX_FRAMES_PER_SECOND = 240;
export const MAX_SUBTITLE_FILE_SIZE_BYTES = 10_000_000;
export const MAX_EDIT_PACKAGE_SIZE_BYTES = 50_000_000;

export const MAX_PROJECTS_PER_ORDER = 1000;
export const MAX_SPEAKER_COUNT = 20;
export const MAX_TERM_COUNT = 100;
export const MAX_TERM_LENGTH = 80;

export const MAX_SPEAKER_NAME_LENGTH = 80;
export const MAX_LABEL_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;

export const CHARS_PER_LINE_RANGE = { min: 20, max: 60 } as const;
export const LINES_PER_CUE_RANGE = { min: 1, max: 3 } as const;
export const MAX_CUE_TEXT_LENGTH = 5000;
export const MAX_PARAGRAPH_LENGTH = 10_000;

/** Every chunk of an upload but the last has this size. S3 requires at least 5 MiB. */
export const UPLOAD_CHUNK_SIZE_BYTES = 5 * 1024 * 1024;
