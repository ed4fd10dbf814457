import { DEFAULT_DEVICE_STATE, type DeviceState } from '../../model/deviceState';
import type { Database } from '../../storage/Database';
import { selectDeviceState, upsertDeviceState } from '../../storage/deviceState';

export class DeviceStateService {
    current = DEFAULT_DEVICE_STATE;

    constructor(private readonly database: Database) {}

    async loadState(): Promise<void> {
        this.current = { ...DEFAULT_DEVICE_STATE, ...(await selectDeviceState(this.database)) };
    }

    updateState(changes: Partial<DeviceState>): Promise<void> {
        this.current = { ...this.current, ...changes };
        return upsertDeviceState(this.database, changes);
    }
}
