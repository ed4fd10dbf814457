import type { Bounds } from '../../geo/bounds';
import type { Outline } from '../../geo/outline';
import type { TrackPoint } from '../../geo/trackStatistics';
import { DEFAULT_TRACK_COLOURS, type Track, type TrackShape } from '../../model/track';
import { selectTrackPoints } from '../../storage/trackPoints';
import {
    selectTrack,
    selectTrackIds,
    selectTracks,
    selectVisibleTracks,
    type TrackChanges,
    updateTrack,
    updateTrackStatus,
} from '../../storage/tracks';
import { type OutlineDetail, selectOutlines, selectTrackShape } from '../../storage/trackShapes';
import type { CoreContext } from '../context';
import type { HikeService } from '../hike/HikeService';
import { LongTask } from '../LongTask';
import { purgeDeletedTracks, purgeTracks, TrackStaging } from './trackStaging';

export interface DrawnTrack {
    id: string;
    colour: string;
    detail: OutlineDetail;
    outline: Outline;
}

/** A track that spans less than this fraction of the loaded area is drawn from its overview. */
const MAX_OVERVIEW_SPAN = 0.2;

export class TrackService {
    constructor(
        private readonly context: CoreContext,
        private readonly hike: HikeService,
    ) {}

    listTracks(): Promise<Track[]> {
        return selectTracks(this.context.database);
    }

    getTrack(trackId: string): Promise<Track | null> {
        return selectTrack(this.context.database, trackId);
    }

    getShape(trackId: string): Promise<TrackShape | null> {
        return selectTrackShape(this.context.database, trackId);
    }

    getPoints(trackId: string): Promise<TrackPoint[]> {
        return selectTrackPoints(this.context.database, trackId);
    }

    /** Loads the visible tracks in `bounds`, reusing the outlines of `previousTracks`. */
    async listDrawnTracks(bounds: Bounds, previousTracks: DrawnTrack[]): Promise<DrawnTrack[]> {
        const { database } = this.context;
        const maxOverviewSpanDeg = (bounds[2] - bounds[0]) * MAX_OVERVIEW_SPAN;
        const tracks = (await selectVisibleTracks(database, bounds)).map(
            ({ id, colour, spanDeg }) => {
                const detail: OutlineDetail = spanDeg < maxOverviewSpanDeg ? 'overview' : 'outline';
                return { id, colour, detail };
            },
        );
        const outlines = new Map(
            previousTracks.map((track) => [track.detail + track.id, track.outline]),
        );
        for (const detail of ['overview', 'outline'] as const) {
            const missingIds = tracks
                .filter((track) => track.detail === detail && !outlines.has(detail + track.id))
                .map((track) => track.id);
            if (missingIds.length === 0) continue;
            for (const [id, outline] of await selectOutlines(database, missingIds, detail)) {
                outlines.set(detail + id, outline);
            }
        }
        return tracks.map((track) => ({
            ...track,
            outline: outlines.get(track.detail + track.id) ?? [],
        }));
    }

    async savePlannedTrack(name: string, points: TrackPoint[]): Promise<string> {
        const { database, clock, events } = this.context;
        const draft = {
            name,
            points,
            kind: 'planned',
            createdAt: new Date(clock.getTimeMs()).toISOString(),
            colour: DEFAULT_TRACK_COLOURS.planned,
            visible: true,
            isSample: false,
        } as const;
        const trackId = await TrackStaging.run(database, null, async (staging) => {
            await staging.stageTrack(draft, LongTask.create());
            await staging.publishTracks(database);
            return staging.trackIds[0];
        });
        events.emit('tracksChanged');
        return trackId;
    }

    async updateTrack(trackId: string, changes: TrackChanges): Promise<void> {
        await updateTrack(this.context.database, trackId, changes);
        this.context.events.emit('tracksChanged');
    }

    async deleteTrack(trackId: string): Promise<void> {
        await this.hike.dropGuidance((subjectId) => subjectId === trackId);
        await updateTrackStatus(this.context.database, [trackId], 'deleted');
        this.context.events.emit('tracksChanged');
        await purgeDeletedTracks(this.context.database);
    }

    /** Removes what a killed import, restore or deletion left. Call before any new staging. */
    async purgeAbandonedTracks(): Promise<void> {
        const { database } = this.context;
        await purgeTracks(database, await selectTrackIds(database, 'staged'));
        await purgeDeletedTracks(database);
    }
}
