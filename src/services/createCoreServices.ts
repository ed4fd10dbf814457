import mitt from 'mitt';
import { Localizer } from '../i18n/Localizer';
import type { CorePorts } from '../ports';
import { Database } from '../storage/Database';
import { MAIN_DATABASE_FILE, MAIN_MIGRATIONS } from '../storage/migrations';
import type { CoreContext } from './context';
import type { EventPayloads } from './events';
import { HikeService } from './hike/HikeService';
import { DeviceStateService } from './settings/DeviceStateService';
import { SettingsService } from './settings/SettingsService';

export interface CoreServices extends CoreContext {
    hike: HikeService;
}

/** Rebuilds from SQLite only what a fix needs; a runtime with no screen starts here. */
export async function createCoreServices(ports: CorePorts): Promise<CoreServices> {
    const database = await Database.open(
        await ports.openSqlite(MAIN_DATABASE_FILE),
        MAIN_MIGRATIONS,
    );
    const events = mitt<EventPayloads>();
    const deviceLocale = ports.device.getLocale();
    const settings = new SettingsService(database, events, deviceLocale);
    const deviceState = new DeviceStateService(database);
    await settings.loadSettings();
    await deviceState.loadState();
    const localizer = new Localizer(deviceLocale, settings.current);
    events.on('settingsChanged', (changedSettings) => localizer.applySettings(changedSettings));

    const context = { ...ports, database, events, settings, deviceState, localizer };
    const hike = new HikeService(context);
    await hike.loadSessions();
    return { ...context, hike };
}
