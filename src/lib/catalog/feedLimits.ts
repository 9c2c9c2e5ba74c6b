export const MAX_FEED_BYTES = 80 * 1024 * 1024;
export const MAX_RESOURCE_COUNT = 150_000;
