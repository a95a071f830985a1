export const LIST_PLACES_MAX = 10_000;
export const ALL_PLACES_MAX = 30_000;

// Together these three keep a stored chunk far below the 2 MB that Android can read back.
export const CHUNK_PLACES = 250;
export const NAME_MAX_CHARS = 200;
export const ADDRESS_MAX_CHARS = 300;

export const REQUEST_TIMEOUT_MS = 15_000;
export const RETRY_PAUSE_MS = 750;

/** On refresh, a place of the same name this close is the same place. */
export const SAME_PLACE_M = 10;
