import { Route } from './Route';

const route = Route.fromPoints(
    [100, 400, 300].map((eleM, index) => ({ lat: 46 + index / 100, lon: 8, eleM })),
);

test('ascent and descent swap with the direction', () => {
    expect(route.getClimb(0, route.lengthM)).toEqual({ ascentM: 300, descentM: 100 });
    expect(route.getClimb(route.lengthM, 0)).toEqual({ ascentM: 100, descentM: 300 });
});

test('a route is restored from bytes at an unaligned offset', () => {
    const padded = Uint8Array.from([0, ...route.toBytes()]);
    expect(Route.fromBytes(padded.subarray(1)).getProfile(true)).toEqual(route.getProfile(true));
});

test('a route without heights has no profile', () => {
    const flatRoute = Route.fromPoints([
        { lat: 46, lon: 8 },
        { lat: 47, lon: 8 },
    ]);
    expect([flatRoute.hasElevation, flatRoute.getProfile(false).elevationsM]).toEqual([false, []]);
});

test('the climb between two heights is spread over the points that have none', () => {
    const sparseRoute = Route.fromPoints(
        [900, null, null, null, 2100, null, 1500].map((eleM, index) => ({
            lat: 46 + index / 100,
            lon: 8,
            eleM,
        })),
    );
    expect(sparseRoute.getClimb(sparseRoute.lengthM / 2, sparseRoute.lengthM)).toEqual({
        ascentM: expect.closeTo(300),
        descentM: expect.closeTo(600),
    });
});
