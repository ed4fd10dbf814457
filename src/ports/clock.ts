export interface Clock {
    /** Milliseconds since the Unix epoch. */
    getTimeMs(): number;
    sleep(durationMs: number): Promise<void>;
}
