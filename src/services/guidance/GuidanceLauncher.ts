import { Route } from '../../geo/Route';
import { RouteIndex } from '../../geo/RouteIndex';
import { isSamePosition, type LatLon } from '../../geo/sphere';
import { selectTrackPoints } from '../../storage/trackPoints';
import { selectTrack } from '../../storage/tracks';
import type { CoreContext } from '../context';
import type { HikeService } from '../hike/HikeService';
import type { GuidanceStatus } from './guidanceStatus';
import { RouteGuidance, type RouteOptions } from './RouteGuidance';
import { type GuidanceTarget, TargetGuidance } from './TargetGuidance';

/** The current or last recording, as the way back to its start. */
export interface ReturnPath {
    trackId: string;
    route: Route;
    /** Null for the running recording. */
    savedTrackName: string | null;
}

const DISTANT_RECORDING_M = 2000;

/** Returns how far `position` is from a saved recording if that calls for a confirmation. */
export function getDistantRecordingM(path: ReturnPath, position: LatLon): number | null {
    const { distanceM } = new RouteIndex(path.route).findNearest(position);
    return distanceM > DISTANT_RECORDING_M ? distanceM : null;
}

/** Prepares guidance outside the fix queue, since loading a long track takes time. */
export class GuidanceLauncher {
    constructor(
        private readonly context: CoreContext,
        private readonly hike: HikeService,
    ) {}

    /** Returns false if the track is too short to follow. */
    async followTrack(trackId: string, reversed: boolean): Promise<boolean> {
        const track = await selectTrack(this.context.database, trackId);
        if (!track || track.pointCount < 2) return false;
        const loadRoute = async () =>
            Route.fromPoints(await selectTrackPoints(this.context.database, trackId));
        await this.followRoute(loadRoute, {
            mode: 'follow',
            name: track.name,
            subjectId: trackId,
            reversed,
        });
        return true;
    }

    /** A go-to that is already running continues, so that Undo still restores what it replaced. */
    navigateToTarget(target: GuidanceTarget): Promise<void> {
        const status = this.findUnfinishedStatus(target.subjectId);
        const isRunning = status?.mode === 'direct' && isSamePosition(status.target, target);
        if (isRunning) return this.hike.setPaused(false);
        return this.hike.replaceGuidance(
            TargetGuidance.create(target, this.context.clock.getTimeMs()),
        );
    }

    /** Null if there is no recording with at least two points. */
    async findReturnPath(): Promise<ReturnPath | null> {
        const { database, deviceState } = this.context;
        const { lastRecordedTrackId } = deviceState.current;
        const recording = this.hike.recorder.status;
        const savedTrack =
            !recording && lastRecordedTrackId
                ? await selectTrack(database, lastRecordedTrackId)
                : null;
        const trackId = recording?.trackId ?? savedTrack?.id;
        if (!trackId) return null;
        const points = await (recording
            ? this.hike.recorder.getPoints()
            : selectTrackPoints(database, trackId));
        if (points.length < 2) return null;
        return {
            trackId,
            route: Route.fromPoints(points),
            savedTrackName: savedTrack?.name ?? null,
        };
    }

    returnToStart({ trackId, route }: ReturnPath, mode: 'retrace' | 'direct'): Promise<void> {
        const subject = {
            name: this.context.localizer.t('guidance.startName'),
            subjectId: trackId,
        };
        return mode === 'retrace'
            ? this.followRoute(async () => route, { ...subject, mode, reversed: true })
            : this.navigateToTarget({ ...subject, ...route.getPoint(0) });
    }

    /**
     * Guidance that is already running keeps its route and progress. A recording that has grown
     * during a retrace would otherwise lead back to the turning point first.
     */
    private async followRoute(
        loadRoute: () => Promise<Route>,
        options: RouteOptions,
    ): Promise<void> {
        const { hike } = this;
        const status = this.findUnfinishedStatus(options.subjectId);
        if (status?.mode !== options.mode) {
            return hike.replaceGuidance(
                RouteGuidance.create(await loadRoute(), options, this.context.clock.getTimeMs()),
            );
        }
        if (status.reversed !== options.reversed) await hike.reverseGuidance();
        if (status.isPaused) await hike.setPaused(false);
    }

    private findUnfinishedStatus(subjectId: string | null): GuidanceStatus | null {
        const { status } = this.hike.guide;
        return status?.subjectId === subjectId && status.state !== 'arrived' ? status : null;
    }
}
