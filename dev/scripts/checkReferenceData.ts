// Checks the geoid against a reference table, and GPX exports against xmllint and GPSBabel.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Fix } from '../../src/ports/location';
import { getSeaLevelElevationM } from '../../src/services/location/seaLevel';
import { LongTask } from '../../src/services/LongTask';
import { NodeInstallation, toInputFile } from '../node/NodeInstallation';

const MAX_GEOID_ERROR_M = 0.2;

/** `tablePath` is a TSV file of latitude, longitude and undulation, with a header row. */
async function checkGeoid(tablePath: string): Promise<void> {
    const rows = readFileSync(tablePath, 'utf8').trim().split('\n').slice(1);
    let maxErrorM = 0;
    for (const [lat, lon, undulationM] of rows.map((row) => row.split('\t').map(Number))) {
        const fix = { lat, lon, altitudeM: undulationM, altitudeDatum: 'ellipsoid' } as Fix;
        maxErrorM = Math.max(maxErrorM, Math.abs((await getSeaLevelElevationM(fix)) ?? NaN));
    }
    assert.ok(
        rows.length > 0 && maxErrorM <= MAX_GEOID_ERROR_M,
        `The geoid is off by ${maxErrorM} m`,
    );
    console.log(`Geoid: ${rows.length} reference points, largest error ${maxErrorM.toFixed(3)} m`);
}

function checkExport(
    input: string | Uint8Array,
    schemaPath: string,
    element: 'trkpt' | 'wpt',
    expectedCount: number,
): void {
    const options = { input, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 27 } as const;
    execFileSync('xmllint', ['--noout', '--nonet', '--schema', schemaPath, '-'], options);
    const converted = execFileSync(
        'gpsbabel',
        ['-i', 'gpx', '-f', '-', '-o', 'gpx', '-F', '-'],
        options,
    );
    assert.equal(converted.split(`<${element} `).length - 1, expectedCount);
}

/** `gpxDirectory` holds real GPX files and the schema, gpx.xsd. */
async function checkExports(gpxDirectory: string): Promise<void> {
    const { importer, exporter, tracks, waypoints } = await new NodeInstallation().getServices();
    const paths = readdirSync(gpxDirectory)
        .filter((name) => name.endsWith('.gpx'))
        .map((name) => join(gpxDirectory, name));
    const schemaPath = join(gpxDirectory, 'gpx.xsd');
    const task = LongTask.create();
    await importer.importFiles(await Promise.all(paths.map(toInputFile)), task);
    await waypoints.createWaypoint({ name: '<a> & "b" ]]>', note: 'جبل\n🏔', lat: 1e-7, lon: 180 });

    const savedTracks = await tracks.listTracks();
    assert.ok(savedTracks.length > 0, `${gpxDirectory} holds no tracks`);
    for (const track of savedTracks) {
        checkExport(
            (await exporter.exportTrack(track, task)).content,
            schemaPath,
            'trkpt',
            track.pointCount,
        );
    }
    const savedWaypoints = await waypoints.listWaypoints();
    checkExport(
        (await exporter.exportWaypoints(savedWaypoints, task)).content,
        schemaPath,
        'wpt',
        savedWaypoints.length,
    );
    console.log(
        `GPX export: ${savedTracks.length} tracks and ${savedWaypoints.length} waypoints are valid and read by GPSBabel`,
    );
}

const [geoidTablePath, gpxDirectory] = process.argv.slice(2);
void checkGeoid(geoidTablePath).then(() => checkExports(gpxDirectory));
