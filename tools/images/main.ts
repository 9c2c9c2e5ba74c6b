import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

import { DEFAULT_CATEGORIES } from '@/lib/catalog/categories';
import { CLUSTER_SIZES, PIN_SIZE_POINTS } from '@/lib/map/pins';

import {
  createBackgroundSvg,
  createIconSvg,
  createLogoSvg,
  createMonochromeSvg,
} from './logoSvg';
import {
  createApproximatePinSvg,
  createCategoryPinSvg,
  createClusterPinSvg,
  createOriginPinSvg,
} from './pinSvg';

const FONT_PATH =
  require.resolve('@expo-google-fonts/readex-pro/600SemiBold/ReadexPro_600SemiBold.ttf');

const ICON_SIZE_PIXELS = 1024;
const LOGO_SIZE_POINTS = 112;

// A launcher may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_LOGO_SCALE = 0.52;
const ICON_LOGO_SCALE = 0.76;

function writePng(assetName: string, svg: string, widthPixels: number): void {
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: widthPixels },
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
  });
  writeFileSync(`assets/${assetName}.png`, renderer.render().asPng());
}

function writePngDensities(
  assetName: string,
  svg: string,
  widthPoints: number,
): void {
  writePng(assetName, svg, widthPoints);
  writePng(`${assetName}@2x`, svg, widthPoints * 2);
  writePng(`${assetName}@3x`, svg, widthPoints * 3);
}

const iconSvgsByName = {
  icon: createIconSvg(ICON_LOGO_SCALE),
  'adaptive-icon-background': createBackgroundSvg(),
  'adaptive-icon-foreground': createLogoSvg(ADAPTIVE_LOGO_SCALE),
  'adaptive-icon-monochrome': createMonochromeSvg(ADAPTIVE_LOGO_SCALE),
  splash: createLogoSvg(1),
};
for (const [name, svg] of Object.entries(iconSvgsByName)) {
  writePng(`images/${name}`, svg, ICON_SIZE_PIXELS);
}
writePngDensities('images/logo', createLogoSvg(1), LOGO_SIZE_POINTS);

for (const category of Object.values(DEFAULT_CATEGORIES)) {
  writePngDensities(
    `pins/${category.id}`,
    createCategoryPinSvg(category),
    PIN_SIZE_POINTS,
  );
  writePngDensities(
    `pins/approximate_${category.id}`,
    createApproximatePinSvg(category),
    PIN_SIZE_POINTS,
  );
}
writePngDensities('pins/origin', createOriginPinSvg(), PIN_SIZE_POINTS);
for (const size of CLUSTER_SIZES) {
  writePngDensities(
    `pins/cluster_${size}`,
    createClusterPinSvg(size),
    PIN_SIZE_POINTS,
  );
}

console.log('Wrote assets/images and assets/pins.');
