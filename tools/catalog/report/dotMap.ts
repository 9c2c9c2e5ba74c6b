import { geoAlbersUsa, geoPath } from 'd3-geo';
import { mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Coordinates } from '@/lib/geo/distance';

// The viewport and scale that us-atlas projected its files to.
export const MAP_WIDTH = 975;
export const MAP_HEIGHT = 610;
const MAP_SCALE = 1300;

/** About 30 miles. */
export const DOT_SPACING = 10;

/** One cell of the map's grid, and the points that lie in it. */
export interface Dot<Point> {
  x: number;
  y: number;
  points: Point[];
}

function snapToGrid(value: number): number {
  return Math.round(value / DOT_SPACING) * DOT_SPACING;
}

/** Groups `points` into dots, in reading order. The projection leaves the territories out. */
export function groupIntoDots<Point extends Coordinates>(
  points: Point[],
): Dot<Point>[] {
  const project = geoAlbersUsa()
    .scale(MAP_SCALE)
    .translate([MAP_WIDTH / 2, MAP_HEIGHT / 2]);
  const dotsByKey = new Map<string, Dot<Point>>();
  for (const point of points) {
    const position = project([point.lon, point.lat]);
    if (position) {
      const x = snapToGrid(position[0]);
      const y = snapToGrid(position[1]);
      const dot = dotsByKey.get(`${x},${y}`) ?? { x, y, points: [] };
      dot.points.push(point);
      dotsByKey.set(`${x},${y}`, dot);
    }
  }
  return [...dotsByKey.values()].sort(
    (left, right) => left.y - right.y || left.x - right.x,
  );
}

/** Returns an SVG path with one line for each run of adjacent `dots`. A dashed stroke draws the dots. */
export function formatDotPath(dots: Dot<unknown>[]): string {
  const runs: { x: number; y: number; width: number }[] = [];
  for (const { x, y } of dots) {
    const run = runs.at(-1);
    if (run?.y === y && run.x + run.width + DOT_SPACING === x) {
      run.width += DOT_SPACING;
    } else {
      runs.push({ x, y, width: 0 });
    }
  }
  // A dash at the very end of a line is not drawn.
  return runs.map(({ x, y, width }) => `M${x} ${y}h${width + 1}`).join('');
}

export function formatStateBordersPath(): string {
  const topology: Topology<{
    states: GeometryCollection;
  }> = require('us-atlas/states-albers-10m.json');
  return geoPath().digits(0)(mesh(topology, topology.objects.states)) ?? '';
}
