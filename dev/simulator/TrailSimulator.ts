import type { LocationObject } from 'expo-location';
import { Route } from '../../src/geo/Route';
import { RouteIndex } from '../../src/geo/RouteIndex';
import { type LatLon, offsetByBearing } from '../../src/geo/sphere';
import { systemClock } from '../../src/platform/systemClock';
import type { CoreServices } from '../../src/services/createCoreServices';
import { selectTrackPoints } from '../../src/storage/trackPoints';
import { readLocalState, writeLocalState } from '../browser/localState';
import { deliverLocations } from '../standIns/simulatedLocation';
import type { SimulatedPhone } from '../standIns/SimulatedPhone';
import { createLocation } from './createLocation';
import {
    findStrayPosition,
    type HikerState,
    INITIAL_HIKER,
    type Path,
    stepTowards,
    walkPath,
} from './hikerMotion';

export interface SimulatorState extends HikerState {
    /** Simulated seconds per real second. At 0 only `advanceTime` moves the clock. */
    speedFactor: number;
    signal: 'good' | 'weak' | 'lost';
    isWalking: boolean;
    isPlacing: boolean;
    /** The track to walk instead of the followed one. */
    chosenTrackId: string;
}

const STORAGE_KEY = 'simulator';
const MAX_TICK_MS = 2000;
const TICK_INTERVAL_MS = 250;
const ACCURACY_M = { good: 5, weak: 60 };

/** Walks a hiker, drives the phone's clock and delivers one fix per simulated second. */
export class TrailSimulator {
    state: SimulatorState = {
        ...INITIAL_HIKER,
        speedFactor: 10,
        signal: 'good',
        isWalking: true,
        isPlacing: false,
        chosenTrackId: '',
        ...readLocalState<SimulatorState>(STORAGE_KEY),
    };
    private chosenPath: Path | null = null;

    constructor(
        readonly phone: SimulatedPhone,
        readonly getCoreServices: () => Promise<CoreServices>,
    ) {}

    updateState(changes: Partial<SimulatorState>): void {
        this.state = { ...this.state, ...changes };
        writeLocalState(STORAGE_KEY, this.state);
        this.phone.events.emit('stateChanged');
    }

    async runClock(): Promise<never> {
        let dueS = 0;
        for (;;) {
            const tick = systemClock.sleep(TICK_INTERVAL_MS);
            const startMs = performance.now();
            if (dueS >= 1) await this.advanceTime(Math.floor(dueS));
            dueS %= 1;
            await tick;
            // A slow renderer lengthens the tick; the cap covers a suspended tab.
            const elapsedMs = Math.min(performance.now() - startMs, MAX_TICK_MS);
            dueS += (this.state.speedFactor * elapsedMs) / 1000;
        }
    }

    /** Delivers the fixes of `seconds` seconds in one call of the location task. */
    async advanceTime(seconds: number): Promise<void> {
        const core = await this.getCoreServices();
        const path = await this.getPath(core);
        const locations: LocationObject[] = [];
        let { timeMs } = this.phone.state;
        for (let second = 0; second < seconds; second++) {
            const { position: previous, signal } = this.state;
            timeMs += 1000;
            this.state = { ...this.state, ...this.walkOneSecond(core, path, timeMs) };
            if (signal !== 'lost')
                locations.push(
                    createLocation(previous, this.state.position, timeMs, ACCURACY_M[signal]),
                );
        }
        this.phone.setTime(timeMs);
        this.phone.updateState({
            headingDeg: locations.at(-1)?.coords.heading || this.phone.state.headingDeg,
        });
        this.updateState({});
        await deliverLocations(this.phone, locations, (fixes) => core.hike.handleFixes(fixes));
    }

    async strayFromPath(): Promise<void> {
        const path = await this.getPath(await this.getCoreServices());
        if (path) this.updateState({ detour: findStrayPosition(this.state.position, path.index) });
    }

    /** The hiker stays there until told to return. */
    placeHiker(position: LatLon): void {
        this.updateState({ position, detour: position, isPlacing: false });
    }

    consumeMapClick(position: LatLon): boolean {
        const { isPlacing } = this.state;
        if (isPlacing) this.placeHiker(position);
        return isPlacing;
    }

    /** A force-stop also ends the location task and removes the app's notifications. */
    killApp({ isForceStop }: { isForceStop: boolean }): void {
        this.phone.updateState({ isAppOpen: false });
        if (isForceStop) {
            this.phone.updateState({
                isTaskRunning: false,
                statusNotification: null,
                stallWarning: null,
            });
            this.phone.expireOneTimeGrant();
        }
        location.reload();
    }

    private walkOneSecond(
        { hike }: CoreServices,
        path: Path | null,
        timeMs: number,
    ): Partial<HikerState> {
        const { position, detour, isWalking, chosenTrackId } = this.state;
        const guidance = hike.guide.status;
        if (!isWalking || !(chosenTrackId || hike.isHikeActive())) return {};
        if (path) return walkPath(this.state, path);
        // With nothing to follow, the hiker wanders in wide curves.
        const wanderTarget = offsetByBearing(
            position,
            timeMs / 9000 + 50 * Math.sin(timeMs / 70_000),
            10,
        );
        return {
            position: stepTowards(
                position,
                detour ?? (guidance?.mode === 'direct' ? guidance.target : wanderTarget),
            ),
        };
    }

    private async getPath({ hike, database }: CoreServices): Promise<Path | null> {
        const { chosenTrackId } = this.state;
        const { status, routeIndex } = hike.guide;
        if (!chosenTrackId) {
            return routeIndex && status && status.mode !== 'direct'
                ? { id: status.id, index: routeIndex, reversed: status.reversed }
                : null;
        }
        if (this.chosenPath?.id !== chosenTrackId) {
            const points = await selectTrackPoints(database, chosenTrackId);
            this.chosenPath =
                points.length > 1
                    ? {
                          id: chosenTrackId,
                          index: new RouteIndex(Route.fromPoints(points)),
                          reversed: false,
                      }
                    : null;
        }
        return this.chosenPath;
    }
}
