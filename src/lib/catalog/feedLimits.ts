// A low-end phone can still parse and hold a feed at both limits.
export const MAX_FEED_BYTES = 32 * 1024 * 1024;
export const MAX_RESOURCE_COUNT = 50_000;
