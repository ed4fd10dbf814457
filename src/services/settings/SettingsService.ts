import { DEFAULT_MAP_STYLE, type Language, LANGUAGES, type Settings } from '../../model/settings';
import type { DeviceLocale } from '../../ports/device';
import type { Database } from '../../storage/Database';
import { selectSettings, upsertSettings } from '../../storage/settings';
import type { EventBus } from '../events';

export function getDefaultSettings({ languageTags, usesImperialUnits }: DeviceLocale): Settings {
    const deviceLanguage = languageTags
        .map((tag) => tag.split('-')[0] as Language)
        .find((language) => LANGUAGES.includes(language));
    return {
        language: deviceLanguage ?? 'en',
        units: usesImperialUnits ? 'imperial' : 'metric',
        mapStyle: DEFAULT_MAP_STYLE,
        cacheMB: 500,
        outdoorsKey: '',
        offRouteThresholdM: 50,
        beep: true,
        vibrate: true,
        keepScreenOn: true,
    };
}

export class SettingsService {
    current: Settings;
    private readonly defaults: Settings;

    constructor(
        private readonly database: Database,
        private readonly events: EventBus,
        deviceLocale: DeviceLocale,
    ) {
        this.defaults = getDefaultSettings(deviceLocale);
        this.current = this.defaults;
    }

    async loadSettings(): Promise<void> {
        this.publishSettings({ ...this.defaults, ...(await selectSettings(this.database)) });
    }

    /** Takes effect before the write, so a full disk cannot keep an alert toggle from working. */
    async updateSettings(changes: Partial<Settings>): Promise<void> {
        const write = this.database.runTransaction((sql) => upsertSettings(sql, changes, 'user'));
        this.publishSettings({ ...this.current, ...changes });
        await write;
    }

    private publishSettings(settings: Settings): void {
        this.current = settings;
        this.events.emit('settingsChanged', settings);
    }
}
