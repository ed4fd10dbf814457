import * as fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { LongTask } from '../LongTask';
import { streamXml } from './streamXml';

const POINTS = Array.from(
    { length: 6 },
    (_point, index) => `<trkpt lat="4${index}.5" lon="-1${index}"><ele>${index}0</ele></trkpt>\n`,
).join('');
const XML = `<?xml version="1.0"?><gpx>
<!-- <trkpt lat="0" lon="0"/> is not a point -->
<trk><desc><![CDATA[<b>Steep</b> <trkpt> <!-- ]]></desc>
<trkseg>${POINTS}</trkseg><trkseg>${POINTS}</trkseg></trk></gpx>`;

async function collectEvents(xml, chunkLength) {
    const events = [];
    const recordEvent = (path, value) => events.push([path.join('/'), value]);
    await streamXml(
        xml,
        { handleElement: recordEvent, handleText: recordEvent },
        LongTask.create(),
        chunkLength,
    );
    return events;
}

test('the events do not depend on where the chunks end', async () => {
    const expectedEvents = await collectEvents(XML, XML.length);
    expect(expectedEvents).toHaveLength(56);
    for (let chunkLength = 1; chunkLength < 200; chunkLength++) {
        expect(await collectEvents(XML, chunkLength)).toEqual(expectedEvents);
    }
});

test('a document that the validator refuses is also refused in chunks', async () => {
    const deletion = fc.tuple(
        fc.integer({ min: 26, max: XML.length - 20 }),
        fc.integer({ min: 1, max: 12 }),
    );
    const property = fc.asyncProperty(
        deletion,
        fc.integer({ min: 1, max: 400 }),
        async ([start, length], chunkLength) => {
            const damagedXml = XML.slice(0, start) + XML.slice(start + length);
            fc.pre(XMLValidator.validate(damagedXml) !== true);
            await expect(collectEvents(damagedXml, chunkLength)).rejects.toMatchObject({
                failure: { reason: 'malformed' },
            });
        },
    );
    await fc.assert(property, { seed: 5, numRuns: 1000 });
});

test('the line of an error in a later chunk counts from the start of the file', async () => {
    await expect(collectEvents(XML.replace('50</ele>', '50</time>'), 40)).rejects.toMatchObject({
        failure: { line: 9 },
    });
});
