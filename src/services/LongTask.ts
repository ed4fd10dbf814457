export class CancellationError extends Error {}

/** A fix or a tap waits at most this long, plus one unit of work, for the JavaScript thread. */
const MAX_BUSY_MS = 40;

/** Progress, cancellation and cooperative yielding for work that runs on the JavaScript thread. */
export class LongTask {
    private constructor(
        private readonly shared: { isCancelled: boolean; lastYieldMs: number },
        private readonly onProgress: (fraction: number) => void,
    ) {}

    static create(onProgress: (fraction: number) => void = () => undefined): LongTask {
        return new LongTask({ isCancelled: false, lastYieldMs: performance.now() }, onProgress);
    }

    cancel(): void {
        this.shared.isCancelled = true;
    }

    /** Returns a task whose progress from 0 to 1 maps to `start` to `end` of this one. */
    createSubtask(start: number, end: number): LongTask {
        return new LongTask(this.shared, (fraction) =>
            this.onProgress(start + (end - start) * fraction),
        );
    }

    /** Call between units of work. Throws CancellationError after `cancel`. */
    async reportProgress(fraction: number): Promise<void> {
        if (performance.now() - this.shared.lastYieldMs >= MAX_BUSY_MS) {
            this.onProgress(fraction);
            await new Promise((resolve) => setTimeout(resolve, 0));
            this.shared.lastYieldMs = performance.now();
        }
        if (this.shared.isCancelled) throw new CancellationError('The task was cancelled');
    }
}
