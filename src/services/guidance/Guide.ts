import type { RouteIndex } from '../../geo/RouteIndex';
import { toLatLon } from '../../geo/sphere';
import type { Fix } from '../../ports/location';
import { replaceGuidanceRoute, selectGuidanceRoute } from '../../storage/guidanceRoute';
import { deleteSession, selectSession, upsertSession } from '../../storage/sessions';
import type { CoreContext } from '../context';
import { isOutdatedFix } from '../location/fixQuality';
import { isInFuture } from '../location/FixTimeline';
import { STALE_FIX_AGE_MS } from '../location/PositionTracker';
import { type GuidanceSession, restartFixHistory } from './guidanceSession';
import type { GuidanceStatus } from './guidanceStatus';
import { INITIAL_OFF_ROUTE_STATE } from './offRouteRule';
import { RouteGuidance } from './RouteGuidance';
import { type GuidanceTarget, TargetGuidance } from './TargetGuidance';

export type Guidance = RouteGuidance | TargetGuidance;
export type GuidanceSignal = 'offRoute' | 'backOnRoute' | 'arrival';

/** Keeps the current guidance in SQLite. HikeService serializes all calls that change it. */
export class Guide {
    private current: Guidance | null = null;
    private previous: Guidance | null = null;
    /** The guidance whose route is in the database. */
    private stored: Guidance | null = null;
    private hasWriteFailed = false;

    constructor(private readonly context: CoreContext) {}

    get status(): GuidanceStatus | null {
        return this.current?.getStatus() ?? null;
    }

    get routeIndex(): RouteIndex | null {
        return this.current instanceof RouteGuidance ? this.current.index : null;
    }

    async loadSession(): Promise<void> {
        const { database } = this.context;
        const session = await selectSession<GuidanceSession>(database, 'guidance');
        if (session?.mode === 'direct') {
            this.current = new TargetGuidance(session);
        } else if (session) {
            const route = await selectGuidanceRoute(database);
            this.current = route && new RouteGuidance(session, route);
        }
        this.stored = this.current;
    }

    /** Starts `guidance`, or stops when it is null. `undoReplacement` reverts this. */
    async replaceGuidance(guidance: Guidance | null): Promise<void> {
        if (guidance === this.current) return;
        this.previous = this.current?.session.hasArrived ? null : this.current;
        this.current = guidance;
        await this.flushSession();
    }

    async undoReplacement(): Promise<void> {
        if (!this.previous) return;
        this.current = this.previous;
        this.previous = null;
        await this.flushSession();
    }

    /** Stops guidance, with no undo, if `isDeleted` holds for its track or waypoint. */
    async dropGuidance(isDeleted: (subjectId: string) => boolean): Promise<void> {
        const isAffected = (guidance: Guidance | null) => {
            const subjectId = guidance?.session.subjectId;
            return typeof subjectId === 'string' && isDeleted(subjectId);
        };
        if (isAffected(this.previous)) this.previous = null;
        if (!isAffected(this.current)) return;
        this.current = null;
        await this.flushSession();
    }

    async updateTarget(target: GuidanceTarget): Promise<void> {
        const session = this.current?.session;
        if (session?.mode !== 'direct' || session.subjectId !== target.subjectId) return;
        session.name = target.name;
        session.target = toLatLon(target);
        await this.flushSession();
    }

    async reverseDirection(): Promise<void> {
        if (!(this.current instanceof RouteGuidance)) return;
        this.current.reverseDirection();
        await this.flushSession();
    }

    async setMuted(isMuted: boolean): Promise<void> {
        if (!(this.current instanceof RouteGuidance)) return;
        this.current.session.offRoute = { ...this.current.session.offRoute, isMuted };
        await this.flushSession();
    }

    async setPaused(isPaused: boolean): Promise<void> {
        const session = this.current?.session;
        if (!session || session.isPaused === isPaused) return;
        session.isPaused = isPaused;
        restartFixHistory(session, this.context.clock.getTimeMs());
        // The hiker may resume in a valley far from the trail, where nothing should sound.
        if (session.mode !== 'direct') session.offRoute = INITIAL_OFF_ROUTE_STATE;
        await this.flushSession();
    }

    /** `fixes` must be ordered by time. Returns the one signal that the delivery calls for. */
    async addFixes(fixes: Fix[]): Promise<GuidanceSignal | null> {
        const guidance = this.current;
        if (!guidance || guidance.session.isPaused) return null;
        const { session } = guidance;
        const nowMs = this.context.clock.getTimeMs();
        if (isInFuture(session.lastFixAtMs ?? session.activatedAtMs, nowMs))
            restartFixHistory(session, nowMs);
        const previousFixAtMs = session.lastFixAtMs;
        for (const fix of fixes) {
            if (session.hasArrived) break;
            if (fix.timeMs <= (session.lastFixAtMs ?? session.activatedAtMs - STALE_FIX_AGE_MS))
                continue;
            session.lastFixAtMs = fix.timeMs;
            guidance.applyFix(fix, this.context.settings.current.offRouteThresholdM);
        }
        if (session.lastFixAtMs === previousFixAtMs) return null;
        const signal = this.takeSignal(guidance, nowMs);
        await this.flushSession();
        return signal;
    }

    private takeSignal(guidance: Guidance, nowMs: number): GuidanceSignal | null {
        if (guidance.session.hasArrived) return 'arrival';
        const isOutdated = isOutdatedFix(Number(guidance.session.lastFixAtMs), nowMs);
        return guidance instanceof RouteGuidance && !isOutdated
            ? guidance.takeDueSignal(nowMs)
            : null;
    }

    /** Guidance continues from memory when the write fails, so a full disk silences no alert. */
    private async flushSession(): Promise<void> {
        const { database, events } = this.context;
        const guidance = this.current;
        try {
            await database.runTransaction(async (sql) => {
                if (guidance) await upsertSession(sql, 'guidance', guidance.session);
                else await deleteSession(sql, 'guidance');
                if (guidance === this.stored) return;
                await replaceGuidanceRoute(
                    sql,
                    guidance instanceof RouteGuidance ? guidance.route : null,
                );
            });
            this.stored = guidance;
            this.hasWriteFailed = false;
        } catch (error) {
            if (!this.hasWriteFailed) events.emit('backgroundError', error);
            this.hasWriteFailed = true;
        }
        events.emit('guidanceChanged', this.status);
    }
}
