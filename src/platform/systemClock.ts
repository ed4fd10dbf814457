import type { Clock } from '../ports/clock';

export const systemClock: Clock = {
    getTimeMs: () => Date.now(),
    sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
};
