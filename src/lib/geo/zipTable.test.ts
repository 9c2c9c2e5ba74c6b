import { getDistanceMiles } from './distance';
import { bundledZipLookup } from './zipTable';

const { findByZip, findNearest } = bundledZipLookup;

describe('findByZip', () => {
  it.each([
    ['60601', 'Chicago', 'IL'],
    ['75072', 'McKinney', 'TX'],
    ['72713', 'Bentonville', 'AR'],
    ['96860', 'J B P H H', 'HI'],
    ['02108', 'Boston', 'MA'],
    ['00901', 'San Juan', 'PR'],
    ['96910', 'Hagatna', 'GU'],
    ['96799', 'Pago Pago', 'AS'],
    ['78501', 'McAllen', 'TX'],
    ['22101', 'McLean', 'VA'],
    ['63366', "O'Fallon", 'MO'],
    ['19406', 'King of Prussia', 'PA'],
  ])('finds %s in %s, %s', (zip, city, state) => {
    expect(findByZip(zip)).toMatchObject({ zip, city, state });
  });

  it.each([
    ['an unassigned code', '00000'],
    ['a military code', '09012'],
    ['a Canadian code', 'M5V'],
    ['a prefix', '606'],
    ['empty text', ''],
  ])('returns null for %s', (_, zip) => {
    expect(findByZip(zip)).toBeNull();
  });

  it.each([
    ['99505', '99501'],
    ['99506', '99501'],
    ['10200', '10001'],
  ])('locates %s, which the source misplaces, near %s', (zip, nearbyZip) => {
    expect(getDistanceMiles(findByZip(zip), findByZip(nearbyZip))).toBeLessThan(
      10,
    );
  });

  it.each([
    ['34142', 'Immokalee', 26.42, -81.42],
    ['66040', 'La Cygne', 38.35, -94.76],
  ])('locates the rural code %s at %s', (zip, _, lat, lon) => {
    expect(getDistanceMiles(findByZip(zip), { lat, lon })).toBeLessThan(1);
  });

  it.each([
    ['a code of a large city to its center', '60628', 41.69, -87.62],
    ['a code to a distant town of the same name', '18052', 40.66, -75.5],
  ])('does not move %s', (_, zip, lat, lon) => {
    expect(getDistanceMiles(findByZip(zip), { lat, lon })).toBeLessThan(1);
  });

  it('keeps a remote town that is numbered among the codes of a distant city', () => {
    const goldfield = findByZip('89013');

    expect(goldfield).toMatchObject({ lat: 37.7085, lon: -117.2356 });
  });
});

describe('findNearest', () => {
  it.each([
    ['IL', 41.88, -87.63],
    ['NE', 42.87, -100.55],
    ['GU', 13.47, 144.75],
    ['AS', -14.28, -170.7],
  ])('finds a ZIP code of %s', (state, lat, lon) => {
    expect(findNearest({ lat, lon })).toMatchObject({ state });
  });

  it.each([
    ['San Ysidro', 32.545, -117.03],
    ['El Paso', 31.752, -106.486],
    ['Detroit', 42.329, -83.04],
    ['San Ygnacio', 27.043, -99.44],
  ])('finds the border town %s', (city, lat, lon) => {
    expect(findNearest({ lat, lon })).toMatchObject({ city });
  });

  it.each([
    ['Amman', 31.95, 35.93],
    ['Tijuana', 32.533, -117.038],
    ['Ciudad Juárez', 31.739, -106.487],
    ['Windsor', 42.317, -83.036],
    ['Mexico City', 19.43, -99.13],
    ['invalid coordinates', NaN, NaN],
  ])('returns null for %s', (_, lat, lon) => {
    expect(findNearest({ lat, lon })).toBeNull();
  });
});
