import type { CorePorts } from '../../src/ports';
import type { Clock } from '../../src/ports/clock';
import type { OpenSqlite } from '../../src/ports/sqlite';
import { createSimulatedDevice } from './simulatedDevice';
import { createSimulatedLocation } from './simulatedLocation';
import type { SimulatedPhone } from './SimulatedPhone';
import { createSimulatedPushChannel } from './simulatedPushChannel';

export function createSimulatedCorePorts(
    phone: SimulatedPhone,
    openSqlite: OpenSqlite,
    sleep: Clock['sleep'],
): CorePorts {
    return {
        clock: { getTimeMs: () => phone.state.timeMs, sleep },
        device: createSimulatedDevice(phone),
        location: createSimulatedLocation(phone),
        push: createSimulatedPushChannel(phone),
        async openSqlite(fileName) {
            const connection = await openSqlite(fileName);
            return {
                ...connection,
                async run(sql, parameters) {
                    if (phone.state.isDiskFull)
                        throw new Error('SQLITE_FULL: database or disk is full');
                    await connection.run(sql, parameters);
                },
            };
        },
    };
}
