import PQueue from 'p-queue';
import type { Clock } from '../../ports/clock';
import { RateLimitError } from '../../ports/RateLimitError';
import { fetchWithTimeout } from './fetchWithTimeout';

export interface OpenMeteoOptions {
    baseUrl: string;
    clock: Clock;
    timeoutMs?: number;
}

/** The limits of the free service, per IP address. */
const RATE_LIMITS = [
    { windowMs: 60_000, maxCalls: 600 },
    { windowMs: 3_600_000, maxCalls: 5000 },
    { windowMs: 86_400_000, maxCalls: 10_000 },
];

/** Sends one request at a time and refuses those that would exceed the service's limits. */
export class OpenMeteoClient {
    private readonly queue = new PQueue({ concurrency: 1 });
    private readonly history: { timeMs: number; callCount: number }[] = [];

    constructor(private readonly options: OpenMeteoOptions) {}

    /** Throws RateLimitError if `callCount` more calls would exceed a limit. */
    reserveCalls(callCount: number): void {
        const nowMs = this.options.clock.getTimeMs();
        for (const { windowMs, maxCalls } of RATE_LIMITS) {
            const usedCount = this.history
                .filter((entry) => nowMs - entry.timeMs < windowMs)
                .reduce((sum, entry) => sum + entry.callCount, 0);
            if (usedCount + callCount > maxCalls) {
                throw new RateLimitError(
                    `${callCount} calls would exceed ${maxCalls} in ${windowMs} ms`,
                );
            }
        }
        this.history.push({ timeMs: nowMs, callCount });
    }

    async fetchJson(path: string, parameters: Record<string, string>): Promise<unknown> {
        const { baseUrl, timeoutMs = 10_000 } = this.options;
        const url = `${baseUrl}${path}?${new URLSearchParams(parameters)}`;
        const { status, body } = await this.queue.add(() => fetchWithTimeout(url, timeoutMs));
        if (status === 429) throw new RateLimitError(`${path} responded with status 429`);
        if (status !== 200) throw new Error(`${path} responded with status ${status}`);
        // The service writes a missing number as a bare `nan`, which is not JSON.
        return JSON.parse(new TextDecoder().decode(body).replace(/-?\bnan\b/g, 'null'));
    }
}
