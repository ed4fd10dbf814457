import type { CorePorts } from '../ports';
import { expoLocation } from './location/expoLocation';
import { openExpoSqlite } from './openExpoSqlite';
import { phoneDevice } from './phoneDevice';
import { localPushChannel } from './push/localPushChannel';
import { systemClock } from './systemClock';

export const corePorts: CorePorts = {
    clock: systemClock,
    device: phoneDevice,
    location: expoLocation,
    push: localPushChannel,
    openSqlite: openExpoSqlite,
};
