import type { DeviceState } from '../../model/deviceState';
import type { CoreContext } from '../context';
import { runIsolated } from '../events';
import { getLocationRemedy, resolveLocationState, UNKNOWN_PERMISSIONS } from './permissionState';

/** Reads permissions at any time; prompts only from methods that a tap calls. */
export class PermissionService {
    current = UNKNOWN_PERMISSIONS;

    constructor(
        private readonly context: CoreContext,
        private readonly isHikeActive: () => boolean,
    ) {}

    async refreshPermissions(): Promise<void> {
        const { location, push, device, deviceState, events } = this.context;
        const [access, notifications, isBatteryOptimized] = await Promise.all([
            location.getAccess(),
            push.getPermission(),
            device.isBatteryOptimized(),
        ]);
        const { wasLocationGranted, wasBackgroundRequested } = deviceState.current;
        const isBackgroundRefused = access.background !== 'granted' && wasBackgroundRequested;
        this.current = {
            location: resolveLocationState(access, {
                wasGranted: wasLocationGranted,
                isHikeActive: this.isHikeActive(),
            }),
            canRequestLocation:
                access.foreground === 'undetermined' || access.foreground === 'denied',
            background: isBackgroundRefused ? 'blocked' : access.background,
            notifications,
            isBatteryOptimized,
        };
        events.emit('permissionsChanged', this.current);
        if (access.foreground === 'granted' && !wasLocationGranted) {
            await this.recordHistory({ wasLocationGranted: true });
        }
    }

    async requestLocation(): Promise<void> {
        const { location, device } = this.context;
        const remedy = getLocationRemedy(this.current);
        if (remedy === 'locationSettings') return location.openLocationSettings();
        if (remedy === 'appSettings') return device.openAppSettings();
        await location.requestForegroundPermission();
        await this.recordHistory({ wasLocationGranted: false });
        await this.refreshPermissions();
    }

    async requestBackgroundLocation(): Promise<void> {
        if (this.current.background === 'blocked') return this.context.device.openAppSettings();
        await this.context.location.requestBackgroundPermission();
        await this.recordHistory({ wasBackgroundRequested: true });
        await this.refreshPermissions();
    }

    async requestNotifications(): Promise<void> {
        if (this.current.notifications === 'blocked') return this.context.device.openAppSettings();
        await this.context.push.requestPermission();
        await this.refreshPermissions();
    }

    private recordHistory(changes: Partial<DeviceState>): Promise<void> {
        return runIsolated(this.context.events, () =>
            this.context.deviceState.updateState(changes),
        );
    }
}
