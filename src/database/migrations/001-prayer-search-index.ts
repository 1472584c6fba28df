export const PRAYER_SEARCH_INDEX: readonly string[] = [];
