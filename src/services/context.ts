import type { Localizer } from '../i18n/Localizer';
import type { CorePorts, FeaturePorts } from '../ports';
import type { Database } from '../storage/Database';
import type { EventBus } from './events';
import type { DeviceStateService } from './settings/DeviceStateService';
import type { SettingsService } from './settings/SettingsService';

/** The ports and infrastructure that every service can depend on. */
export interface CoreContext extends CorePorts {
    database: Database;
    events: EventBus;
    settings: SettingsService;
    deviceState: DeviceStateService;
    localizer: Localizer;
}

export interface FeatureContext extends CoreContext, FeaturePorts {}
