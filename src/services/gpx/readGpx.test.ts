import { LongTask } from '../LongTask';
import { readGpx } from './readGpx';

const wrapInGpx = (body) => `<gpx version="1.1">${body}</gpx>`;
const wrapInTrack = (points) => wrapInGpx(`<trk><trkseg>${points}</trkseg></trk>`);
const readFile = (content) =>
    readGpx(
        new Uint8Array(Buffer.from(content)),
        { trackName: 'file name', createdAtMs: 0 },
        LongTask.create(),
    );

const CLEAN_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1">
<wpt lat="45.5" lon="14.25"><ele>900.5</ele><name>Hütte &amp; Café</name></wpt>
<trk><name>001</name><trkseg>
<trkpt lat="45.5" lon="14.25"><ele>900.5</ele><time>2026-05-01T08:00:00Z</time></trkpt>
</trkseg></trk>
</gpx>`;

test('a clean file is read with numeric-looking names kept as text', async () => {
    expect(await readFile(CLEAN_GPX)).toMatchObject({
        waypoints: [{ name: 'Hütte & Café', lat: 45.5, lon: 14.25, eleM: 900.5, eleSource: 'gpx' }],
        tracks: [
            {
                name: '001',
                points: [{ lat: 45.5, lon: 14.25, eleM: 900.5, timeMs: Date.UTC(2026, 4, 1, 8) }],
            },
        ],
    });
});

test.each([
    ['a byte-order mark', `\uFEFF${CLEAN_GPX}`],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_GPX.replace('UTF-8', 'UTF-16')}`, 'utf16le')],
    ['Latin-1', Buffer.from(CLEAN_GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['CRLF line ends and padding', `\r\n  ${CLEAN_GPX.replaceAll('\n', '\r\n')}\r\n\0\0`],
    ['a namespace prefix', CLEAN_GPX.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
    ['uppercase tags', CLEAN_GPX.replace(/<\/?\w+| lat| lon/g, (markup) => markup.toUpperCase())],
    ['whitespace around values', CLEAN_GPX.replace(/>([^<\n]+)</g, '>\n\t$1\n<')],
    ['CDATA', CLEAN_GPX.replace('Hütte &amp; Café', '<![CDATA[Hütte & Café]]>')],
    ['numeric entities', CLEAN_GPX.replace('ü', '&#252;').replace('é', '&#xE9;')],
    ['decimal commas', CLEAN_GPX.replace(/(\d\d)\.(\d)/g, '$1,$2')],
    ['a time zone offset', CLEAN_GPX.replace('08:00:00Z', '10:30:00.000+02:30')],
    ['a time without a zone', CLEAN_GPX.replace('T08:00:00Z', ' 08:00:00')],
    [
        'names inside extensions and links',
        CLEAN_GPX.replace(
            /<\/(wpt|trkpt)>/g,
            '<link><name>x</name></link><extensions><ele>1</ele></extensions>$&',
        ),
    ],
])('a file with %s gives the same result', async (_trait, content) => {
    expect(await readFile(content)).toEqual(await readFile(CLEAN_GPX));
});

test('empty segments and tracks are skipped, and routes follow tracks', async () => {
    const point = 'lat="1" lon="2"/>';
    const { tracks } = await readFile(
        wrapInGpx(
            `<rte><name>R</name><rtept ${point}</rte><trk/><trk><trkseg/><trkseg><trkpt ${point}</trkseg><trkseg/><trkseg><trkpt ${point}</trkseg></trk>`,
        ),
    );
    expect(tracks).toMatchObject([
        { name: 'file name', points: [{ segment: 0 }, { segment: 1 }] },
        { name: 'R' },
    ]);
});

test.each(['<ele></ele>', '<ele>NaN</ele>', ''])(
    'the height "%s" is null, not 0',
    async (element) => {
        const { tracks } = await readFile(wrapInTrack(`<trkpt lat="1" lon="2">${element}</trkpt>`));
        expect(tracks[0].points[0].eleM).toBeNull();
    },
);

test.each([
    ['<sym>Flag, Red</sym>', { symbol: 'flag', colour: 'red' }],
    ['<sym>drinking water</sym>', { symbol: 'drinking-water' }],
    ['<sym>Tunnel</sym>', { symbol: 'pin' }],
    ['<extensions><osmand:color>#80fe0101</osmand:color></extensions>', { colour: 'red' }],
    ['<cmt>Steep</cmt><desc>Chains</desc>', { note: 'Chains\nSteep' }],
])('a waypoint with %s has %j', async (children, expected) => {
    expect(
        (await readFile(wrapInGpx(`<wpt lat="1" lon="2">${children}</wpt>`))).waypoints,
    ).toMatchObject([expected]);
});

test.each([
    ['an empty file', ' \n', { reason: 'empty' }],
    ['a KML file', '<kml><Document/></kml>', { reason: 'notGpx' }],
    ['a file without features', wrapInGpx('<metadata/>'), { reason: 'noContent' }],
    ['a truncated file', CLEAN_GPX.slice(0, -20), { reason: 'truncated' }],
    ['a mismatched tag', CLEAN_GPX.replace('</time>', '</ele>'), { reason: 'malformed', line: 5 }],
    [
        'an entity bomb',
        `<!DOCTYPE gpx [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]>${wrapInGpx('&b;')}`,
        { reason: 'unsafe' },
    ],
    [
        'deep nesting',
        wrapInGpx('<a>'.repeat(100_000) + '</a>'.repeat(100_000)),
        { reason: 'unsafe' },
    ],
    [
        'a latitude out of range',
        wrapInTrack('<trkpt lat="91" lon="2"/>'),
        { reason: 'invalidCoordinate', value: '91, 2' },
    ],
    [
        'an empty longitude',
        wrapInTrack('<trkpt lat="1" lon=""/>'),
        { reason: 'invalidCoordinate', value: '1, ?' },
    ],
    [
        'an ambiguous height',
        CLEAN_GPX.replace('900.5', '1,234'),
        { reason: 'invalidElevation', value: '1,234' },
    ],
    [
        'an ambiguous date',
        CLEAN_GPX.replace('2026-05-01T08:00:00Z', '01/05/2026'),
        { reason: 'invalidTime', value: '01/05/2026' },
    ],
])('%s is refused with its cause', async (_description, content, failure) => {
    await expect(readFile(content)).rejects.toMatchObject({ failure });
});

test.each(['Water <b>not</b> safe', '\n Water <![CDATA[not]]> safe\n'])(
    'the note %j keeps every word',
    async (description) => {
        const { waypoints } = await readFile(
            wrapInGpx(`<wpt lat="1" lon="2"><desc>${description}</desc></wpt>`),
        );
        expect(waypoints[0].note).toBe('Water not safe');
    },
);

test.each([
    ['-32768', null],
    ['1e25', null],
    ['\n <![CDATA[-430]]>\n', -430],
])('the height %j is %p', async (text, expectedM) => {
    const { tracks } = await readFile(
        wrapInTrack(`<trkpt lat="1" lon="2"><ele>${text}</ele></trkpt>`),
    );
    expect(tracks[0].points[0].eleM).toBe(expectedM);
});

test('a Garmin route follows its calculated path between the route points', async () => {
    const { tracks } = await readFile(
        wrapInGpx(`<rte>
        <rtept lat="1" lon="8"><extensions><gpxx:RoutePointExtension>
            <gpxx:rpt lat="2" lon="8"><gpxx:Subclass>0600</gpxx:Subclass></gpxx:rpt>
            <gpxx:rpt lat="3" lon="8"/>
        </gpxx:RoutePointExtension></extensions><ele>900</ele></rtept>
        <rtept lat="4" lon="8"><ele>950</ele></rtept></rte>`),
    );
    expect(tracks[0].points).toMatchObject([
        { lat: 1, eleM: 900 },
        { lat: 2, eleM: null },
        { lat: 3, eleM: null },
        { lat: 4, eleM: 950 },
    ]);
});
