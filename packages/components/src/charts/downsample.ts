export type PlotPoint = { x: number; y: number };

/**
 * Returns at most `maxCount` of `points`, in order: the first, the last, and the minimum and
 * maximum of each bucket between them.
 */
export function downsamplePoints(points: readonly PlotPoint[], maxCount: number): PlotPoint[] {
  if (points.length <= maxCount) return [...points];
  const interior = points.slice(1, -1);
  const bucketCount = Math.floor((maxCount - 2) / 2);
  const getBucketStart = (index: number): number =>
    Math.floor((index * interior.length) / bucketCount);
  const buckets = Array.from({ length: bucketCount }, (_, index) =>
    interior.slice(getBucketStart(index), getBucketStart(index + 1)),
  );
  return [...points.slice(0, 1), ...buckets.flatMap(selectExtremes), ...points.slice(-1)];
}

function selectExtremes(bucket: PlotPoint[]): PlotPoint[] {
  const minPoint = bucket.reduce((min, point) => (point.y < min.y ? point : min));
  const maxPoint = bucket.reduce((max, point) => (point.y > max.y ? point : max));
  return bucket.filter((point) => point === minPoint || point === maxPoint);
}
