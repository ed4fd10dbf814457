import PQueue from 'p-queue';
import { getCompassPoint } from '../../geo/heading';
import type { PushAlert } from '../../ports/pushChannel';
import type { CoreContext } from '../context';
import { runIsolated } from '../events';
import type { GuidanceStatus } from '../guidance/guidanceStatus';
import type { GuidanceSignal } from '../guidance/Guide';
import { getElapsedS, type RecordingStatus } from '../recording/recordingSession';

const STATUS_INTERVAL_MS = 10_000;
const STALL_DELAY_S = 240;
const STALL_POSTPONE_INTERVAL_MS = 60_000;

/** Words and paces the notifications of a hike. A failure of the channel is never thrown. */
export class HikeNotifier {
    /** Keeps a late update from overtaking the dismissal or cancellation that follows it. */
    private readonly queue = new PQueue({ concurrency: 1 });
    private statusShownAtMs = -Infinity;
    private stallPostponedAtMs = -Infinity;
    private isStallWarningAudible = false;

    constructor(private readonly context: CoreContext) {}

    showStatus(recording: RecordingStatus | null): Promise<void> {
        const { push, clock, localizer } = this.context;
        if (!recording) return this.enqueueCall(() => push.dismissStatus());
        const { t, formatter } = localizer;
        this.statusShownAtMs = clock.getTimeMs();
        const elapsed = formatter.formatStopwatch(getElapsedS(recording, this.statusShownAtMs));
        const state = recording.hasWriteFailed ? 'writeFailure' : recording.state;
        return this.enqueueCall(() =>
            push.showStatus({
                title: t(`notification.title.${state}`),
                body: `${elapsed} · ${formatter.formatDistance(recording.distanceM).text}`,
                channelName: t('notification.channel.status'),
            }),
        );
    }

    /** Driven by fixes, because Android stops JavaScript timers off screen. */
    async refreshStatus(recording: RecordingStatus | null): Promise<void> {
        if (
            recording?.state !== 'recording' ||
            !this.hasElapsed(this.statusShownAtMs, STATUS_INTERVAL_MS)
        )
            return;
        await this.showStatus(recording);
    }

    scheduleStallWarning(isAudible: boolean): Promise<void> {
        const { push, clock, localizer, settings } = this.context;
        this.isStallWarningAudible = isAudible;
        this.stallPostponedAtMs = clock.getTimeMs();
        const message = {
            title: localizer.t('notification.title.stall'),
            body: localizer.t('notification.stallBody'),
            channelName: localizer.t('notification.channel.stall'),
            beep: isAudible && settings.current.beep,
            vibrate: isAudible && settings.current.vibrate,
        };
        return this.enqueueCall(() => push.scheduleStallWarning(message, STALL_DELAY_S));
    }

    async postponeStallWarning(isAudible: boolean): Promise<void> {
        const isDue = this.hasElapsed(this.stallPostponedAtMs, STALL_POSTPONE_INTERVAL_MS);
        if (isDue || isAudible !== this.isStallWarningAudible)
            await this.scheduleStallWarning(isAudible);
    }

    cancelStallWarning(): Promise<void> {
        return this.enqueueCall(() => this.context.push.cancelStallWarning());
    }

    dismissGuidanceAlert(): Promise<void> {
        return this.enqueueCall(() => this.context.push.dismissGuidanceAlert());
    }

    raiseGuidanceSignal(signal: GuidanceSignal, guidance: GuidanceStatus): Promise<void> {
        const { t, formatter } = this.context.localizer;
        const title = t(`notification.title.${signal}`);
        if (signal !== 'offRoute' || guidance.mode === 'direct')
            return this.raiseAlert(signal, title, guidance.name);
        const distance = formatter.formatDistance(guidance.offRouteM ?? 0).text;
        const direction = t(
            `guidance.trailDirection.${getCompassPoint(guidance.nearestPoint?.bearingDeg ?? 0)}`,
        );
        return this.raiseAlert(
            signal,
            title,
            `${t('guidance.fromTrail', { distance })} · ${direction}`,
        );
    }

    raiseTestAlert(): Promise<void> {
        const { t } = this.context.localizer;
        return this.raiseAlert('test', t('alerts.test'), t('notification.testBody'));
    }

    raiseWriteFailure(): Promise<void> {
        const { t } = this.context.localizer;
        return this.raiseAlert(
            'writeFailure',
            t('notification.title.writeFailure'),
            t('notice.writeFailure'),
        );
    }

    private raiseAlert(kind: PushAlert['kind'], title: string, body: string): Promise<void> {
        const { push, settings, localizer, events } = this.context;
        const { beep, vibrate } = settings.current;
        const channelName = localizer.t(
            `notification.title.${kind === 'test' ? 'offRoute' : kind}`,
        );
        return runIsolated(events, () =>
            push.raiseAlert({ kind, title, body, channelName, beep, vibrate }),
        );
    }

    private hasElapsed(sinceMs: number, intervalMs: number): boolean {
        return Math.abs(this.context.clock.getTimeMs() - sinceMs) >= intervalMs;
    }

    private enqueueCall(call: () => Promise<void>): Promise<void> {
        return this.queue.add(() => runIsolated(this.context.events, call));
    }
}
