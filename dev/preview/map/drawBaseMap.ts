import { convertWorldToScreen } from './camera';
import type { Camera } from './camera';
import { getVisibleOutlines } from './outlines';
import type { Outline } from './outlines';

const LIGHT_COLORS = {
  water: '#BBD8F7',
  land: '#EAEEF0',
  grid: '#FAFBFC',
  countyBorder: '#CFD6DC',
  stateBorder: '#A9B8C7',
  label: '#6B7886',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  water: '#14273F',
  land: '#242A32',
  grid: '#2E353F',
  countyBorder: '#3D4652',
  stateBorder: '#526070',
  label: '#97A3B0',
};

const MIN_LABEL_SCALE = 0.11;
const MIN_COUNTY_SCALE = 0.5;
const MIN_GRID_SCALE = 2;
const MIN_GRID_SPACING_PIXELS = 36;

export function drawBaseMap(
  canvas: HTMLCanvasElement,
  camera: Camera,
  isDark: boolean,
): void {
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The map canvas has no 2d context');
  }
  canvas.width = camera.width * devicePixelRatio;
  canvas.height = camera.height * devicePixelRatio;
  context.scale(devicePixelRatio, devicePixelRatio);

  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const showsCounties = camera.transform.k >= MIN_COUNTY_SCALE;
  const states = getVisibleOutlines('states', camera);
  const counties = showsCounties ? getVisibleOutlines('counties', camera) : [];
  const landPath = createScreenPath(states, camera);

  context.fillStyle = colors.water;
  context.fillRect(0, 0, camera.width, camera.height);
  context.fillStyle = colors.land;
  context.fill(landPath);

  if (camera.transform.k >= MIN_GRID_SCALE) {
    context.save();
    context.clip(landPath);
    context.lineWidth = 2;
    context.strokeStyle = colors.grid;
    context.stroke(createGridPath(camera));
    context.restore();
  }

  context.lineJoin = 'round';
  context.strokeStyle = colors.countyBorder;
  context.stroke(createScreenPath(counties, camera));
  context.strokeStyle = colors.stateBorder;
  context.stroke(landPath);

  if (camera.transform.k >= MIN_LABEL_SCALE) {
    context.fillStyle = colors.label;
    drawLabels(context, showsCounties ? counties : states, camera);
  }
}

function createScreenPath(outlines: Outline[], camera: Camera): Path2D {
  const origin = convertWorldToScreen(camera, { x: 0, y: 0 });
  const transform = new DOMMatrix()
    .translate(origin.x, origin.y)
    .scale(camera.transform.k);
  const path = new Path2D();
  for (const outline of outlines) {
    path.addPath(outline.path, transform);
  }
  return path;
}

/** The grid makes panning and zooming visible inside a county, where no border is in view. */
function createGridPath(camera: Camera): Path2D {
  const origin = convertWorldToScreen(camera, { x: 0, y: 0 });
  const zoomLevel = Math.floor(Math.log2(camera.transform.k));
  const spacing =
    (MIN_GRID_SPACING_PIXELS * camera.transform.k) / 2 ** zoomLevel;
  const path = new Path2D();
  for (let x = origin.x % spacing; x < camera.width; x += spacing) {
    path.moveTo(x, 0);
    path.lineTo(x, camera.height);
  }
  for (let y = origin.y % spacing; y < camera.height; y += spacing) {
    path.moveTo(0, y);
    path.lineTo(camera.width, y);
  }
  return path;
}

/** Draws only the names that fit inside their outlines. */
function drawLabels(
  context: CanvasRenderingContext2D,
  outlines: Outline[],
  camera: Camera,
): void {
  context.font = '500 11px system-ui, sans-serif';
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  for (const { name, area, centroid } of outlines) {
    const availableWidth = 0.8 * Math.sqrt(area) * camera.transform.k;
    if (context.measureText(name).width < availableWidth) {
      const { x, y } = convertWorldToScreen(camera, centroid);
      context.fillText(name, x, y);
    }
  }
}
