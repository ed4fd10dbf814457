import { createInputFile } from '../../dev/node/createInputFile';
import { LongTask } from '../../src/services/LongTask';

export function importFiles(services, contentByName, task = LongTask.create()) {
    const files = Object.entries(contentByName).map(([name, content]) =>
        createInputFile(content, name),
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
