import PQueue from 'p-queue';
import type { Fix } from '../../ports/location';
import type { Unsubscribe } from '../../ports/subscription';
import type { CoreContext } from '../context';
import { runIsolated } from '../events';
import type { PermissionService } from '../permissions/PermissionService';
import { hasPosition } from '../permissions/permissionState';

/**
 * `task` continues with the screen off. A watch delivers only while the app is visible;
 * `fallbackWatch` is one that serves a hike because the system has refused the task.
 */
export type LocationMode = 'off' | 'watch' | 'fallbackWatch' | 'task';

interface FixConsumer {
    isHikeActive(): boolean;
    handleFixes(fixes: Fix[]): Promise<void>;
}

/** The only owner of the location task and the position watch. */
export class LocationController {
    mode: LocationMode = 'off';
    private readonly queue = new PQueue({ concurrency: 1 });
    private screenCount = 0;
    private stopWatch: Unsubscribe | null = null;
    /** Unknown in a fresh runtime, because a task registration outlives the process. */
    private taskState: 'unknown' | 'running' | 'stopped' = 'unknown';

    constructor(
        private readonly context: CoreContext,
        private readonly permissions: PermissionService,
        private readonly consumer: FixConsumer,
    ) {}

    /** Keeps location on for a screen that shows the position. It never asks for permission. */
    acquireForScreen(): Unsubscribe {
        this.screenCount++;
        void this.syncUpdates();
        return () => {
            this.screenCount--;
            void this.syncUpdates();
        };
    }

    /** Starts the task again, since a registration does not prove that the service is alive. */
    renewUpdates(): Promise<void> {
        return this.queue.add(() => {
            this.taskState = 'unknown';
            return this.applyDemand();
        });
    }

    syncUpdates(): Promise<void> {
        return this.queue.add(() => this.applyDemand());
    }

    private async applyDemand(): Promise<void> {
        const isHikeActive = this.consumer.isHikeActive();
        // Both systems refuse to start location updates from the background.
        const canStart =
            this.context.device.isAppVisible() && hasPosition(this.permissions.current.location);

        if (!isHikeActive) await this.stopTask();
        else if (canStart) await this.startTask();

        // A watch beside the task would overtake its late fixes, which would then be dropped as old.
        const needsWatch =
            canStart && this.taskState !== 'running' && (isHikeActive || this.screenCount > 0);
        await this.setWatchEnabled(needsWatch);

        const watchMode = isHikeActive ? 'fallbackWatch' : 'watch';
        const mode = this.taskState === 'running' ? 'task' : this.stopWatch ? watchMode : 'off';
        if (mode === this.mode) return;
        this.mode = mode;
        this.context.events.emit('locationModeChanged', mode);
    }

    private async startTask(): Promise<void> {
        if (this.taskState === 'running') return;
        const { t } = this.context.localizer;
        try {
            await this.context.location.startLocationTask({
                title: t('notification.serviceTitle'),
                body: t('notification.serviceBody'),
            });
            this.taskState = 'running';
        } catch {
            // The watch takes over, the map warns about that mode, and the next sync retries.
            this.taskState = 'unknown';
        }
    }

    private async stopTask(): Promise<void> {
        if (this.taskState === 'stopped') return;
        this.taskState = 'unknown';
        await runIsolated(this.context.events, async () => {
            await this.context.location.stopLocationTask();
            this.taskState = 'stopped';
        });
    }

    private async setWatchEnabled(isEnabled: boolean): Promise<void> {
        if (!isEnabled) {
            this.stopWatch?.();
            this.stopWatch = null;
            return;
        }
        await runIsolated(this.context.events, async () => {
            this.stopWatch ??= await this.context.location.watchPosition(
                (fixes) => void this.consumer.handleFixes(fixes),
            );
        });
    }
}
