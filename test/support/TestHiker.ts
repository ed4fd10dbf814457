import { randomLcg, randomNormal } from 'd3-random';
import { NodeInstallation } from '../../dev/node/NodeInstallation';
import { Route } from '../../src/geo/Route';
import { offsetPosition } from '../../src/geo/sphere';
import { toPlannedPoints } from '../../src/services/planner/plannedPoints';

export const ORIGIN = { lat: 46.5, lon: 8 };
/** The EGM96 undulation at ORIGIN, which is a node of the grid. */
export const ORIGIN_UNDULATION_M = 50.68;
const WALKING_SPEED_MPS = 1.25;
const DRIFT_RETENTION = 0.985;

export function toPosition([eastM, northM]) {
    return offsetPosition(ORIGIN, eastM, northM);
}

/** Walks with a phone, one fix a second. Positions are metres east and north of ORIGIN. */
export class TestHiker {
    position = ORIGIN;
    /** Standard deviation of the receiver's slow drift. */
    driftSigmaM = 0;
    /** The receiver's time minus the phone's. */
    fixTimeOffsetS = 0;
    services;
    private driftM = [0, 0];
    private readonly sampleNormal = randomNormal.source(randomLcg(0.42))();

    private constructor(readonly installation: NodeInstallation) {}

    static async create(options?) {
        const hiker = new TestHiker(new NodeInstallation(options));
        await hiker.openApp();
        return hiker;
    }

    get phone() {
        return this.installation.phone;
    }

    get hike() {
        return this.services.hike;
    }

    get alertKinds() {
        return this.phone.state.alerts.map((alert) => alert.kind);
    }

    async openApp() {
        this.phone.updateState({ isScreenOn: true, isSettingsOpen: false });
        this.services = await this.installation.getServices();
        await flushAsyncWork();
    }

    async turnScreenOff() {
        this.phone.updateState({ isScreenOn: false });
        await flushAsyncWork();
    }

    async restartApp() {
        this.installation.killProcess();
        await this.openApp();
    }

    async followPath(path) {
        const trackId = await this.services.tracks.savePlannedTrack(
            'Route',
            toPlannedPoints(path.map(toPosition)),
        );
        await this.services.guidanceLauncher.followTrack(trackId, false);
        return trackId;
    }

    skipTime(seconds) {
        this.phone.setTime(this.phone.state.timeMs + seconds * 1000);
    }

    jumpTo(offset) {
        this.position = toPosition(offset);
    }

    /** Advances the clock by one second and returns the location without delivering it. */
    createLocation(coords = {}) {
        this.skipTime(1);
        const stepSigmaM = this.driftSigmaM * Math.sqrt(1 - DRIFT_RETENTION ** 2);
        this.driftM = this.driftM.map(
            (offsetM) => offsetM * DRIFT_RETENTION + stepSigmaM * this.sampleNormal(),
        );
        const { lat, lon } = offsetPosition(this.position, this.driftM[0], this.driftM[1]);
        return {
            timestamp: this.phone.state.timeMs + this.fixTimeOffsetS * 1000,
            coords: {
                latitude: lat,
                longitude: lon,
                accuracy: 6,
                altitude: 1000,
                altitudeAccuracy: 9,
                speed: 0,
                heading: 0,
                ...coords,
            },
        };
    }

    async standStill(seconds, coords = {}) {
        for (let second = 0; second < seconds; second++) {
            await this.installation.deliverLocations([this.createLocation(coords)]);
        }
        await flushAsyncWork();
    }

    /** `afterFix` receives the distance walked so far. */
    async walkAlong(path, { coords = {}, afterFix = undefined } = {}) {
        const route = Route.fromPoints([this.position, ...path.map(toPosition)]);
        for (let walkedM = 0; walkedM < route.lengthM;) {
            walkedM = Math.min(route.lengthM, walkedM + (coords.speed || WALKING_SPEED_MPS));
            this.position = route.getPositionAt(walkedM);
            await this.installation.deliverLocations([
                this.createLocation({ speed: WALKING_SPEED_MPS, ...coords }),
            ]);
            await afterFix?.(walkedM);
        }
        await flushAsyncWork();
    }

    walkTo(offset, coords = {}) {
        return this.walkAlong([offset], { coords });
    }

    async saveRecording() {
        const trackId = await this.hike.saveRecording('');
        return {
            ...(await this.services.tracks.getTrack(trackId)),
            points: await this.services.tracks.getPoints(trackId),
        };
    }
}

/** The stand-ins resolve without timers, so one turn of the event loop completes their work. */
export function flushAsyncWork() {
    return new Promise((resolve) => setImmediate(resolve));
}
