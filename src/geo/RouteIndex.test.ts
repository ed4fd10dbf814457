import CheapRuler from 'cheap-ruler';
import * as fc from 'fast-check';
import { toCoordinate } from './outline';
import { Route } from './Route';
import { RouteIndex } from './RouteIndex';
import { getDistanceM, offsetPosition } from './sphere';

function findNearestByBruteForceM(points, query) {
    const [lon, lat] = new CheapRuler(query.lat).pointOnLine(
        points.map(toCoordinate),
        toCoordinate(query),
    ).point;
    return getDistanceM(query, { lat, lon });
}

test('the indexed search finds the same distance as a scan of every segment', () => {
    const offset = (maxM) =>
        fc.tuple(fc.integer({ min: -maxM, max: maxM }), fc.integer({ min: -maxM, max: maxM }));
    const origin = fc.record({
        lat: fc.integer({ min: -78, max: 78 }),
        lon: fc.constantFrom(-120, 0, 14, 179.999),
    });
    const steps = fc.array(fc.oneof(offset(60), fc.constant([0, 0])), {
        minLength: 2,
        maxLength: 300,
        size: 'max',
    });
    const property = fc.property(origin, steps, offset(1500), (start, offsets, queryOffset) => {
        let position = start;
        const points = offsets.map(
            ([eastM, northM]) => (position = offsetPosition(position, eastM, northM)),
        );
        const query = offsetPosition(start, ...queryOffset);
        const expectedM = findNearestByBruteForceM(points, query);
        const { distanceM } = new RouteIndex(Route.fromPoints(points)).findNearest(query);
        // The scan measures on an ellipsoid, so near-ties can resolve differently.
        expect(Math.abs(distanceM - expectedM)).toBeLessThan(0.01 + expectedM * 0.003);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});

test('each pass of an out-and-back is found once', () => {
    const origin = { lat: 46, lon: 8 };
    const northings = Array.from(
        { length: 201 },
        (_point, index) => 1000 - Math.abs(1000 - index * 10),
    );
    const index = new RouteIndex(
        Route.fromPoints(northings.map((northM) => offsetPosition(origin, 0, northM))),
    );
    const passes = index.findPasses(offsetPosition(origin, 5, 304), 40);
    expect(new Set(passes.map((pass) => Math.round(pass.alongM)))).toEqual(new Set([304, 1696]));
    expect(passes).toHaveLength(2);
});
