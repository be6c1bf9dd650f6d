import { splitAtAntimeridian } from '@/lib/geo/antimeridian';
import { computeCameraBounds } from '@/lib/geo/bounds';
import { measureDistanceM } from '@/lib/geo/distance';

describe('computeCameraBounds', () => {
  test('encloses points on both sides of Greenwich', () => {
    expect(
      computeCameraBounds([
        { lat: 51, lon: -1 },
        { lat: 49, lon: 2 },
      ]),
    ).toEqual({ north: 51, south: 49, west: -1, east: 2 });
  });

  test.each([
    { lat: 0, lon: 0 },
    { lat: 70, lon: 20 },
    { lat: -17, lon: 180 },
  ])('shows 500 m around %j', ({ lat, lon }) => {
    const { north, south, west, east } = computeCameraBounds([{ lat, lon }])!;

    expect(
      measureDistanceM({ lat: north, lon }, { lat: south, lon }),
    ).toBeCloseTo(500);
    expect(
      measureDistanceM({ lat, lon: west }, { lat, lon: east }),
    ).toBeCloseTo(500);
  });

  test('stays on the map at the pole', () => {
    const bounds = computeCameraBounds([{ lat: 90, lon: 0 }]);

    expect(bounds).toMatchObject({
      north: expect.closeTo(85, 1),
      east: expect.closeTo(0, 1),
    });
  });
});

describe('splitAtAntimeridian', () => {
  test('leaves a line across Greenwich whole', () => {
    const line = [
      { lat: 51, lon: -1 },
      { lat: 51, lon: 1 },
    ];

    expect(splitAtAntimeridian(line)).toEqual([line]);
  });

  test.each([
    ['eastward', 1],
    ['westward', -1],
  ])('cuts a line where it crosses %s', (_direction, sign) => {
    const start = { lat: 10, lon: sign * 179 };
    const end = { lat: 14, lon: sign * -177 };

    expect(splitAtAntimeridian([start, end])).toEqual([
      [start, { lat: 11, lon: sign * 180 }],
      [{ lat: 11, lon: sign * -180 }, end],
    ]);
  });

  test('keeps latitudes finite along the meridian itself', () => {
    const lines = splitAtAntimeridian([
      { lat: 10, lon: 180 },
      { lat: 11, lon: -180 },
    ]);

    expect(lines.flat().map(({ lat }) => lat)).toEqual([10, 10, 10, 11]);
  });
});
