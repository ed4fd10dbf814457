import PQueue from 'p-queue';
import type { EventBus } from './events';
import { LongTask } from './LongTask';

export interface OperationStatus {
    kind: 'import' | 'export' | 'backup' | 'restore' | 'clearCache';
    progress: number;
}

/** A shorter operation would only flash its progress dialog. */
const PROGRESS_DELAY_MS = 300;

/** Runs long operations one at a time, so that each duplicate check sees the previous result. */
export class OperationQueue {
    private readonly queue = new PQueue({ concurrency: 1 });
    private currentTask: LongTask | null = null;

    constructor(private readonly events: EventBus) {}

    runOperation<Result>(
        kind: OperationStatus['kind'],
        work: (task: LongTask) => Promise<Result>,
    ): Promise<Result> {
        return this.queue.add(async () => {
            const startedAtMs = performance.now();
            this.currentTask = LongTask.create((progress) => {
                if (performance.now() - startedAtMs < PROGRESS_DELAY_MS) return;
                this.events.emit('operationChanged', { kind, progress });
            });
            try {
                return await work(this.currentTask);
            } finally {
                this.events.emit('operationChanged', null);
            }
        });
    }

    cancelOperation(): void {
        this.currentTask?.cancel();
    }
}
