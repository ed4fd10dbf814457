import type { Emitter } from 'mitt';
import type { TrackPoint } from '../geo/trackStatistics';
import type { OfflineRegion } from '../model/region';
import type { MapStyle, Settings } from '../model/settings';
import type { GuidanceStatus } from './guidance/guidanceStatus';
import type { LocationMode } from './location/LocationController';
import type { LivePosition } from './location/PositionTracker';
import type { OperationStatus } from './OperationQueue';
import type { PermissionSummary } from './permissions/permissionState';
import type { RecordingStatus } from './recording/recordingSession';

export type EventPayloads = {
    settingsChanged: Settings;
    permissionsChanged: PermissionSummary;
    locationModeChanged: LocationMode;
    positionChanged: LivePosition;
    recordingChanged: RecordingStatus | null;
    pointsRecorded: { firstSeq: number; points: TrackPoint[] };
    guidanceChanged: GuidanceStatus | null;
    tracksChanged: undefined;
    waypointsChanged: undefined;
    regionsChanged: OfflineRegion[];
    operationChanged: OperationStatus | null;
    tileStored: string;
    tileRequestRefused: MapStyle;
    /** A failure in work that no caller awaits. */
    backgroundError: unknown;
};

export type EventBus = Emitter<EventPayloads>;

/** Reports a failure of `work` as an event, so that it cannot interrupt the caller. */
export async function runIsolated<Result>(
    events: EventBus,
    work: () => Promise<Result>,
): Promise<Result | undefined> {
    try {
        return await work();
    } catch (error) {
        events.emit('backgroundError', error);
        return undefined;
    }
}
