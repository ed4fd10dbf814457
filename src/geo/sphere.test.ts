import { getBearingDeg, getDistanceM } from './sphere';

test('one degree of latitude is 111,195 m on the 6,371 km sphere', () => {
    expect(getDistanceM({ lat: 45, lon: 14 }, { lat: 46, lon: 14 })).toBeCloseTo(111_194.93, 2);
});

test('distance and bearing take the short way across the antimeridian', () => {
    const [west, east] = [
        { lat: 0, lon: 179.5 },
        { lat: 0, lon: -179.5 },
    ];
    expect(getDistanceM(west, east)).toBeCloseTo(111_194.93, 2);
    expect(getBearingDeg(west, east)).toBeCloseTo(90);
});
