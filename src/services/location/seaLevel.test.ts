import { getSeaLevelElevationM } from './seaLevel';

test.each([
    ['Mont Blanc', 45.8326, 6.8652, 51.53],
    ['Everest', 27.9881, 86.925, -28.87],
    ['the Indian Ocean low', 4.75, 78.75, -106.99],
    ['the antimeridian', -16.8, 179.9, 52.45],
    ['the south pole', -90, 0, -29.53],
])('the EGM96 undulation is subtracted at %s', async (_name, lat, lon, undulationM) => {
    expect(
        await getSeaLevelElevationM({ lat, lon, altitudeM: 0, altitudeDatum: 'ellipsoid' }),
    ).toBeCloseTo(-undulationM, 1);
});
