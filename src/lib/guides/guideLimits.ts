export const MAX_GUIDE_COUNT = 100;

export const MAX_STEP_COUNT = 6;

export const MAX_SOURCE_COUNT = 20;

/** Applies to the title of a guide and of a step. */
export const MAX_TITLE_LENGTH = 100;

/** Applies to the text of a step and to a source. */
export const MAX_TEXT_LENGTH = 400;

/** An id is a route segment, so it has no character that a URL would interpret. */
export const GUIDE_ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,59}$/;
