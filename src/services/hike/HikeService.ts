import PQueue from 'p-queue';
import type { Fix } from '../../ports/location';
import type { CoreContext } from '../context';
import { runIsolated } from '../events';
import { isGuidanceActive } from '../guidance/guidanceStatus';
import { type Guidance, Guide } from '../guidance/Guide';
import type { GuidanceTarget } from '../guidance/TargetGuidance';
import { isOutdatedFix, isUsableFix } from '../location/fixQuality';
import { FixTimeline } from '../location/FixTimeline';
import { LocationController } from '../location/LocationController';
import { PositionTracker } from '../location/PositionTracker';
import { PermissionService } from '../permissions/PermissionService';
import { Recorder } from '../recording/Recorder';
import { purgeDeletedTracks } from '../tracks/trackStaging';
import { HikeNotifier } from './HikeNotifier';

/** Passes fixes and commands through one queue to the recorder and the guide. */
export class HikeService {
    readonly recorder: Recorder;
    readonly guide: Guide;
    readonly positions: PositionTracker;
    readonly permissions: PermissionService;
    readonly locationController: LocationController;
    readonly notifier: HikeNotifier;
    private readonly queue = new PQueue({ concurrency: 1 });
    private readonly timeline = new FixTimeline();
    private pendingFixes: Fix[] = [];

    constructor(private readonly context: CoreContext) {
        this.recorder = new Recorder(context);
        this.guide = new Guide(context);
        this.positions = new PositionTracker(context);
        this.notifier = new HikeNotifier(context);
        this.permissions = new PermissionService(context, () => this.isHikeActive());
        this.locationController = new LocationController(context, this.permissions, this);
    }

    async loadSessions(): Promise<void> {
        await this.recorder.loadSession();
        await runIsolated(this.context.events, () => this.guide.loadSession());
    }

    /** True while a recording or guidance needs fixes. */
    isHikeActive(): boolean {
        return this.recorder.status?.state === 'recording' || isGuidanceActive(this.guide.status);
    }

    /** Resolves once the points are committed and the alerts raised. It never rejects. */
    async handleFixes(fixes: Fix[]): Promise<void> {
        // Deliveries that wait for the queue are merged, which also restores their order.
        this.pendingFixes = this.pendingFixes.concat(fixes);
        const sideEffects = await this.queue.add(() => this.processPendingFixes());
        // Awaited outside the queue, so that a slow notification cannot delay the next point.
        await Promise.all(sideEffects);
    }

    /** Call at launch and on each return to the foreground. */
    async reattachToSystem({ isLaunch }: { isLaunch: boolean }): Promise<void> {
        await this.permissions.refreshPermissions();
        await this.locationController.renewUpdates();
        // A force-stop or a reboot also removes the scheduled warning.
        await this.syncSystem({ restartStallTimer: isLaunch });
    }

    startRecording(): Promise<void> {
        return this.runCommand(async () => {
            await this.recorder.startRecording();
            await this.recorder.setPaused(false);
            await this.guide.setPaused(false);
        });
    }

    /** Pauses or resumes the recording and the guidance together. */
    setPaused(isPaused: boolean): Promise<void> {
        return this.runCommand(async () => {
            await this.recorder.setPaused(isPaused);
            await this.guide.setPaused(isPaused);
        });
    }

    /** An empty `name` selects the start date. */
    saveRecording(name: string): Promise<string | null> {
        return this.runCommand(() => this.recorder.saveRecording(name));
    }

    async discardRecording(): Promise<void> {
        await this.runCommand(() => this.recorder.discardRecording());
        await purgeDeletedTracks(this.context.database);
    }

    retryWrite(): Promise<void> {
        return this.runCommand(() => this.recorder.flushSession());
    }

    acknowledgeGap(): Promise<void> {
        return this.runCommand(() => this.recorder.acknowledgeGap());
    }

    /** New guidance resumes a paused recording, so that the next day's walk is not lost. */
    replaceGuidance(guidance: Guidance | null): Promise<void> {
        return this.runCommand(async () => {
            await this.guide.replaceGuidance(guidance);
            if (guidance) await this.recorder.setPaused(false);
        });
    }

    undoGuidanceReplacement(): Promise<void> {
        return this.runCommand(() => this.guide.undoReplacement());
    }

    dropGuidance(isDeleted: (subjectId: string) => boolean): Promise<void> {
        return this.runCommand(() => this.guide.dropGuidance(isDeleted));
    }

    updateGuidanceTarget(target: GuidanceTarget): Promise<void> {
        return this.queue.add(() => this.guide.updateTarget(target));
    }

    reverseGuidance(): Promise<void> {
        return this.runCommand(() => this.guide.reverseDirection());
    }

    setAlertsMuted(isMuted: boolean): Promise<void> {
        return this.runCommand(() => this.guide.setMuted(isMuted));
    }

    /** False while the hiker is only approaching a route, at home or in a car: nothing may sound. */
    hasHikeStarted(): boolean {
        const isRecording = this.recorder.status?.state === 'recording';
        return isRecording || (this.isHikeActive() && this.guide.status?.state !== 'approaching');
    }

    /** Returns the notifications and system calls that it has started. */
    private async processPendingFixes(): Promise<Promise<void>[]> {
        const { clock, events } = this.context;
        const nowMs = clock.getTimeMs();
        const fixes = this.timeline.alignFixes(this.pendingFixes.splice(0), nowMs);
        if (fixes.length === 0) return [];
        const wasActive = this.isHikeActive();
        const hadWriteFailed = this.recorder.status?.hasWriteFailed;

        await runIsolated(events, () => this.recorder.addFixes(fixes));
        const signal = await runIsolated(events, () => this.guide.addFixes(fixes));

        const recording = this.recorder.status;
        const guidance = signal && this.guide.status;
        const sideEffects = [this.notifier.refreshStatus(recording)];
        if (signal && guidance)
            sideEffects.push(this.notifier.raiseGuidanceSignal(signal, guidance));
        if (recording?.hasWriteFailed && !hadWriteFailed)
            sideEffects.push(this.notifier.raiseWriteFailure());
        if (this.isHikeActive()) {
            if (fixes.some((fix) => isUsableFix(fix) && !isOutdatedFix(fix.timeMs, nowMs)))
                sideEffects.push(this.notifier.postponeStallWarning(this.hasHikeStarted()));
        } else {
            // Ends the task after an arrival, and a leftover task in a fresh runtime.
            sideEffects.push(this.locationController.syncUpdates());
            if (wasActive) sideEffects.push(this.notifier.cancelStallWarning());
        }
        await runIsolated(events, () => this.positions.updatePosition(fixes[fixes.length - 1]));
        return sideEffects;
    }

    private async runCommand<Result>(command: () => Promise<Result>): Promise<Result> {
        const hadStarted = this.hasHikeStarted();
        const result = await this.queue.add(command);
        await this.syncSystem({ restartStallTimer: !hadStarted });
        return result;
    }

    private async syncSystem({ restartStallTimer }: { restartStallTimer: boolean }): Promise<void> {
        await this.locationController.syncUpdates();
        if (!this.isHikeActive()) await this.notifier.cancelStallWarning();
        else if (restartStallTimer) await this.notifier.scheduleStallWarning(this.hasHikeStarted());
        if (this.guide.status?.state !== 'offRoute') await this.notifier.dismissGuidanceAlert();
        await this.notifier.showStatus(this.recorder.status);
    }
}
