import type { LocationObject } from 'expo-location';
import type { Services } from '../../src/services/createServices';
import type { ImportSummary } from '../../src/services/gpx/ImportService';
import { LongTask } from '../../src/services/LongTask';
import { NodeInstallation, toInputFile } from '../node/NodeInstallation';

type Command =
    | { do: 'follow' | 'reverse' | 'record' | 'pause' | 'resume' | 'save' }
    | { do: 'import'; file: string };
type Step = { at: number } & (
    Command | { do: 'restart' } | { do: 'fixes'; locations: LocationObject[] }
);

/** Plays `steps` on an Android phone whose screen is on only while a button is pressed. */
export async function playScenario({ steps }: { steps: Step[] }) {
    const installation = new NodeInstallation({ phoneState: { isScreenOn: false } });
    const { phone } = installation;
    const stepResults = [];
    let lastImport: ImportSummary | undefined;

    for (const step of steps) {
        phone.updateState({ alerts: [] });
        phone.setTime(step.at);
        if (step.do === 'restart') {
            installation.killProcess();
        } else if (step.do === 'fixes') {
            await installation.deliverLocations(step.locations);
        } else {
            phone.updateState({ isScreenOn: true });
            const services = await installation.getServices();
            await services.hike.permissions.refreshPermissions();
            if (step.do === 'import') {
                lastImport = await services.importer.importFiles(
                    [await toInputFile(step.file)],
                    LongTask.create(),
                );
            } else {
                await pressButton(services, step.do, lastImport?.trackIds[0] ?? '');
            }
            phone.updateState({ isScreenOn: false });
        }

        const guidance = (await installation.getCoreServices()).hike.guide.status;
        stepResults.push({
            alerts: phone.state.alerts.filter((alert) => alert.kind === 'offRoute').length,
            guidance: guidance && {
                state: guidance.state,
                offRouteM: guidance.mode === 'direct' ? null : guidance.offRouteM,
                remainingM: guidance.remainingM,
            },
            imported: step.do === 'import' && lastImport ? describeImport(lastImport) : undefined,
        });
    }
    if (installation.backgroundErrors.length > 0) throw installation.backgroundErrors[0];
    return { steps: stepResults, ...(await describeRecords(await installation.getServices())) };
}

function pressButton(
    { hike, guidanceLauncher }: Services,
    button: Exclude<Command['do'], 'import'>,
    trackId: string,
): Promise<unknown> {
    switch (button) {
        case 'follow':
            return guidanceLauncher.followTrack(trackId, false);
        case 'reverse':
            return hike.reverseGuidance();
        case 'record':
            return hike.startRecording();
        case 'pause':
            return hike.setPaused(true);
        case 'resume':
            return hike.setPaused(false);
        case 'save':
            return hike.saveRecording('');
    }
}

function describeImport({
    tracks,
    waypoints,
    duplicateTracks,
    duplicateWaypoints,
    failures,
}: ImportSummary) {
    return {
        tracks,
        waypoints,
        duplicateTracks,
        duplicateWaypoints,
        failed: failures[0]?.reason ?? null,
    };
}

async function describeRecords(services: Services) {
    const tracks = [];
    for (const track of await services.tracks.listTracks()) {
        const { name, distanceM, ascentM, descentM, durationS } = track;
        const points = await services.tracks.getPoints(track.id);
        tracks.push({
            name,
            pointCount: points.length,
            timedPointCount: points.filter((point) => point.timeMs !== null).length,
            segmentCount: new Set(points.map((point) => point.segment)).size,
            distanceM,
            ascentM,
            descentM,
            durationS,
            firstEleM: points[0].eleM,
        });
    }
    const waypoints = (await services.waypoints.listWaypoints()).map(({ name, lat, lon }) => ({
        name,
        lat,
        lon,
    }));
    return { tracks, waypoints };
}
