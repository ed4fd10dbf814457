import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Fix } from '../../ports/location';
import { phoneDevice } from '../phoneDevice';
import { toFix } from './toFix';

export const LOCATION_TASK_NAME = 'tarnway-location';

export function defineLocationTask(handleFixes: (fixes: Fix[]) => Promise<void>): void {
    defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
        // iOS reports a location failure as a call without locations; the stall warning covers it.
        const locations = data?.locations ?? [];
        await handleFixes(locations.map((location) => toFix(location, phoneDevice.system, 'task')));
    });
}
