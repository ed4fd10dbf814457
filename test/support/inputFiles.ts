import { LongTask } from '../../src/services/LongTask';

export function createInputFile(name, content) {
    const bytes = new Uint8Array(Buffer.from(content));
    return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function importFiles(services, contentByName, task = LongTask.create()) {
    const files = Object.entries(contentByName).map(([name, content]) =>
        createInputFile(name, content),
    );
    return services.importer.importFiles(files, task);
}

/** All tracks with their points and all waypoints, without the ids that each phone assigns. */
export async function readLibrary({ tracks, waypoints }) {
    const savedTracks = await tracks.listTracks();
    return {
        tracks: await Promise.all(
            savedTracks.map(async (track) => ({
                ...track,
                id: undefined,
                points: await tracks.getPoints(track.id),
            })),
        ),
        waypoints: (await waypoints.listWaypoints()).map((waypoint) => ({
            ...waypoint,
            id: undefined,
        })),
    };
}
