/** The width and height of every pin image, shadow included. */
export const PIN_SIZE_POINTS = 48;

/** The numbers that cluster pins show. From 10 on, a number is a lower bound. */
export const CLUSTER_SIZES = [2, 3, 4, 5, 6, 7, 8, 9, 10, 25, 50, 100] as const;

export type ClusterSize = (typeof CLUSTER_SIZES)[number];

/** Returns the largest size that does not exceed `resourceCount`, which must be at least 2. */
export function getClusterSize(resourceCount: number): ClusterSize {
  return CLUSTER_SIZES.findLast((size) => size <= resourceCount) ?? 2;
}
