import * as fc from 'fast-check';
import { WAYPOINT_COLOUR_NAMES, WAYPOINT_SYMBOLS } from '../../src/model/waypoint';
import { loadSampleHike } from '../../src/services/gpx/loadSampleHike';
import { LongTask } from '../../src/services/LongTask';
import {
    createGpx,
    createTrackElement,
    HUT_APPROACH_GPX,
    TRUNCATED_GPX,
    VALLEY_ROUTE_GPX,
} from '../support/gpxFiles';
import { importFiles, readLibrary } from '../support/inputFiles';
import { TestHiker, toPosition } from '../support/TestHiker';

let user;
beforeEach(async () => {
    user = await TestHiker.create();
});

const LONG_TRACK_GPX = createGpx(
    createTrackElement(
        'Long',
        Array.from({ length: 30_000 }, (_point, index) => toPosition([index, index % 50])),
    ),
);

function createWaypointElement(name, offset) {
    const { lat, lon } = toPosition(offset);
    return `<wpt lat="${lat}" lon="${lon}"><name>${name}</name></wpt>`;
}

async function importOnNewPhone({ name, content }) {
    const { services } = await TestHiker.create();
    await importFiles(services, { [name]: content });
    return readLibrary(services);
}

describe('import', () => {
    test('a bad file stores nothing, is named, and does not stop the others', async () => {
        const summary = await importFiles(user.services, {
            'bad.gpx': TRUNCATED_GPX,
            'valley.gpx': VALLEY_ROUTE_GPX,
        });
        expect(summary.failures).toEqual([{ fileName: 'bad.gpx', reason: 'truncated' }]);
        expect(await readLibrary(user.services)).toMatchObject({
            tracks: [{ name: 'Valley route' }],
            waypoints: [],
        });
    });

    test('a second import of a file adds nothing', async () => {
        await importFiles(user.services, { 'hut.gpx': HUT_APPROACH_GPX });
        expect(await importFiles(user.services, { 'copy.xml': HUT_APPROACH_GPX })).toMatchObject({
            tracks: 0,
            waypoints: 0,
            duplicateTracks: 1,
            duplicateWaypoints: 2,
        });
    });

    test.each([
        ['ŽBEVNICA', 9, 1],
        ['Žbevnica', 11, 0],
        ['Other', 0, 0],
    ])(
        'the waypoint %s at %d m from Žbevnica gives %d duplicates',
        async (name, northM, expectedCount) => {
            const gpx = createGpx(
                createWaypointElement('Žbevnica', [0, 0]) +
                    createWaypointElement(name, [0, northM]),
            );
            expect((await importFiles(user.services, { 'a.gpx': gpx })).duplicateWaypoints).toBe(
                expectedCount,
            );
        },
    );

    test('two walks of one path at different times are two tracks', async () => {
        const createWalk = (day) =>
            createGpx(
                `<trk><trkseg><trkpt lat="1" lon="2"><time>2026-05-0${day}T08:00:00Z</time></trkpt></trkseg></trk>`,
            );
        expect(
            (await importFiles(user.services, { 'a.gpx': createWalk(1), 'b.gpx': createWalk(2) }))
                .tracks,
        ).toBe(2);
    });

    test('a file above the size limit is refused without being read', async () => {
        const readBytes = jest.fn();
        const summary = await user.services.importer.importFiles(
            [{ name: 'huge.gpx', sizeBytes: 60e6, readBytes }],
            LongTask.create(),
        );
        expect(summary.failures).toEqual([{ fileName: 'huge.gpx', reason: 'tooLarge' }]);
        expect(readBytes).not.toHaveBeenCalled();
    });

    test('a cancelled import stores nothing', async () => {
        const task = LongTask.create(() => task.cancel());
        expect(
            (await importFiles(user.services, { 'long.gpx': LONG_TRACK_GPX }, task)).wasCancelled,
        ).toBe(true);
        expect(await user.services.database.query('SELECT * FROM tracks')).toEqual([]);
    });

    test('a fix is stored while a long import is still running', async () => {
        await user.hike.startRecording();
        const completionOrder = [];
        await Promise.all([
            importFiles(user.services, { 'long.gpx': LONG_TRACK_GPX }).then(() =>
                completionOrder.push('import'),
            ),
            new Promise((resolve) => setTimeout(resolve))
                .then(() => user.standStill(1))
                .then(() => completionOrder.push('fix')),
        ]);
        expect(completionOrder).toEqual(['fix', 'import']);
    });

    test('the sample is the real loop with three landmarks', async () => {
        await loadSampleHike(user.services, user.services.importer);
        const { tracks, waypoints } = await readLibrary(user.services);
        expect(tracks).toMatchObject([
            {
                pointCount: 513,
                distanceM: expect.closeTo(6280, -1),
                ascentM: expect.closeTo(306, 0),
                isSample: true,
            },
        ]);
        expect(waypoints.map(({ name }) => name)).toEqual([
            'Trailhead',
            'Žbevnica summit',
            'North-west ridge',
        ]);
    });
});

describe('export', () => {
    test('a recorded track with a pause is imported as the same record', async () => {
        await user.hike.startRecording();
        await user.walkTo([50, 50]);
        await user.hike.setPaused(true);
        await user.hike.setPaused(false);
        await user.walkTo([0, 120], { altitude: 0 });
        const trackId = await user.hike.saveRecording(
            `Tom's <b>"walk"</b> & ]]> '); DROP TABLE tracks; --`,
        );
        const file = await user.services.exporter.exportTrack(
            await user.services.tracks.getTrack(trackId),
            LongTask.create(),
        );
        expect(await importOnNewPhone(file)).toEqual(await readLibrary(user.services));
    });

    test('waypoints are imported as the same records whatever their text', async () => {
        const markup = fc.constantFrom(
            '<',
            '&amp;',
            '"',
            "'",
            ']]>',
            '\r\n',
            '\t',
            '\0',
            '001',
            'true',
            '<!--',
            'جبل',
            ' ',
        );
        const text = fc.string({
            unit: fc.oneof(markup, fc.string({ unit: 'binary', maxLength: 3 })),
        });
        const waypoint = fc.record({
            name: text,
            note: text,
            lat: fc.integer({ min: -90e7, max: 90e7 }).map((value) => value / 1e7),
            lon: fc.integer({ min: -180e7, max: 179e7 }).map((value) => value / 1e7),
            eleM: fc.option(fc.integer({ min: -400, max: 8848 })),
            symbol: fc.constantFrom(...WAYPOINT_SYMBOLS),
            colour: fc.constantFrom(...WAYPOINT_COLOUR_NAMES),
        });
        const { waypoints, exporter } = user.services;
        for (const [index, fields] of fc.sample(waypoint, { seed: 3, numRuns: 300 }).entries()) {
            await waypoints.createWaypoint({ ...fields, name: `${fields.name}${index}` });
        }
        const file = await exporter.exportWaypoints(
            await waypoints.listWaypoints(),
            LongTask.create(),
        );
        expect(await importOnNewPhone(file)).toEqual(await readLibrary(user.services));
    });
});
