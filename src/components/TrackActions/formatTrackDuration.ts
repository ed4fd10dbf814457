import { estimateWalkingTimeS } from '../../geo/walkingTime';
import type { Formatter, Quantity } from '../../i18n/Formatter';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import type { Track } from '../../model/track';

/** A track without timestamps shows an estimate, marked with a tilde. */
export function formatTrackDuration(formatter: Formatter, track: Track): Quantity {
    const duration = formatter.formatDuration(track.durationS ?? estimateWalkingTimeS(track));
    return track.durationS === null
        ? { ...duration, value: isolateLeftToRight(`~${duration.value}`) }
        : duration;
}
