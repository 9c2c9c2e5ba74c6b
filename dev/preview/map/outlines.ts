import { geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { convertWorldToScreen, projection } from './camera';
import type { Camera, Point } from './camera';

type LayerName = 'states' | 'counties';

type Atlas = Topology<Record<LayerName, GeometryCollection<{ name: string }>>>;

/** A state or a county, in world units. */
export interface Outline {
  name: string;
  path: Path2D;
  area: number;
  centroid: Point;
  topLeft: Point;
  bottomRight: Point;
}

const outlinesByLayer: Partial<Record<LayerName, Outline[]>> = {};

function loadOutlines(layerName: LayerName): Outline[] {
  // An import would evaluate the atlas at launch.
  const atlas: Atlas = require('us-atlas/counties-10m.json');
  const pathGenerator = geoPath(projection);

  return feature(atlas, atlas.objects[layerName]).features.map((shape) => {
    const [x, y] = pathGenerator.centroid(shape);
    const [[left, top], [right, bottom]] = pathGenerator.bounds(shape);
    return {
      name: shape.properties.name,
      path: new Path2D(pathGenerator(shape) ?? ''),
      area: pathGenerator.area(shape),
      centroid: { x, y },
      topLeft: { x: left, y: top },
      bottomRight: { x: right, y: bottom },
    };
  });
}

export function getVisibleOutlines(
  layerName: LayerName,
  camera: Camera,
): Outline[] {
  outlinesByLayer[layerName] ??= loadOutlines(layerName);

  return outlinesByLayer[layerName].filter((outline) => {
    const topLeft = convertWorldToScreen(camera, outline.topLeft);
    const bottomRight = convertWorldToScreen(camera, outline.bottomRight);
    return (
      bottomRight.x > 0 &&
      bottomRight.y > 0 &&
      topLeft.x < camera.width &&
      topLeft.y < camera.height
    );
  });
}
