import { createOutline, type Outline } from '../../geo/outline';
import type { TrackPoint } from '../../geo/trackStatistics';

const MAX_TAIL_POINT_COUNT = 100;

/**
 * The drawn line of a running recording. A new point changes only the short `tail`; `sealed`
 * keeps its identity until the tail is full.
 */
export class LiveOutline {
    sealed: Outline = [];
    tail: Outline = [];
    private tailPoints: TrackPoint[] = [];
    private pointCount = 0;

    /** Points with a sequence number that was already added are skipped. */
    addPoints(firstSeq: number, points: TrackPoint[]): void {
        const newPoints = points.slice(Math.max(0, this.pointCount - firstSeq));
        this.pointCount += newPoints.length;
        this.tailPoints = this.tailPoints.concat(newPoints);
        if (this.tailPoints.length > MAX_TAIL_POINT_COUNT) {
            this.sealed = this.sealed.concat(createOutline(this.tailPoints));
            this.tailPoints = this.tailPoints.slice(-1);
        }
        this.tail = createOutline(this.tailPoints);
    }
}
