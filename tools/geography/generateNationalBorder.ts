import { aggregateFeature } from '@rapideditor/country-coder';

/** The United States with its territories, and the associated states that have ZIP codes. */
const COUNTRY_CODES = ['US', 'FM', 'MH', 'PW'];

/** Returns the JSON text of a list of polygons, each a list of [lon, lat] points. */
export function generateNationalBorder(): string {
  const polygons = COUNTRY_CODES.flatMap((countryCode) => {
    const geometry = aggregateFeature(countryCode)?.geometry;
    if (geometry?.type !== 'MultiPolygon') {
      throw new Error(`Country "${countryCode}" has no MultiPolygon geometry`);
    }
    return geometry.coordinates.map(([outerRing]) => outerRing);
  });
  return `${JSON.stringify(polygons)}\n`;
}
