import { WAYPOINT_DEFAULTS, type WaypointDraft } from '../../model/waypoint';
import type { FeatureContext } from '../context';
import { LongTask } from '../LongTask';
import type { ImportService } from './ImportService';
import { readGpx } from './readGpx';

const LANDMARKS = [
    { symbol: 'trailhead', colour: 'darkGreen', lat: 45.452596, lon: 14.018189, eleM: 769 },
    { symbol: 'summit', colour: 'darkRed', lat: 45.458907, lon: 14.013851, eleM: 1014 },
    { symbol: 'viewpoint', colour: 'darkCyan', lat: 45.461514, lon: 14.009974, eleM: 948 },
] as const;

/** Stores the bundled loop and its three landmarks as ordinary records. */
export async function loadSampleHike(
    { files, clock, localizer }: FeatureContext,
    imports: ImportService,
): Promise<void> {
    const task = LongTask.create();
    const trackName = localizer.t('sample.track');
    const content = await readGpx(
        await files.readSampleHike(),
        { trackName, createdAtMs: clock.getTimeMs() },
        task,
    );
    const tracks = content.tracks.map((track) => ({ ...track, name: trackName, isSample: true }));
    const waypoints = LANDMARKS.map((landmark): WaypointDraft => ({
        ...WAYPOINT_DEFAULTS,
        ...landmark,
        name: localizer.t(`sample.${landmark.symbol}`),
        eleSource: 'gpx',
        createdAt: tracks[0].createdAt,
        isSample: true,
    }));
    await imports.storeContent({ tracks, waypoints }, task);
}
