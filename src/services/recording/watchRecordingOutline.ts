import type { Unsubscribe } from '../../ports/subscription';
import type { CoreContext } from '../context';
import { type EventPayloads, runIsolated } from '../events';
import { LiveOutline } from './LiveOutline';
import type { Recorder } from './Recorder';

/** Reports the line of the running recording as it grows, but only while the app is visible. */
export function watchRecordingOutline(
    { events, device }: CoreContext,
    recorder: Recorder,
    onChange: (outline: Pick<LiveOutline, 'sealed' | 'tail'>) => void,
): Unsubscribe {
    const outline = new LiveOutline();
    let isSubscribed = true;
    const reportOutline = () => {
        if (isSubscribed && device.isAppVisible())
            onChange({ sealed: outline.sealed, tail: outline.tail });
    };
    const initialLoad = runIsolated(events, async () => {
        outline.addPoints(0, await recorder.getPoints());
        reportOutline();
    });
    const appendPoints = async ({ firstSeq, points }: EventPayloads['pointsRecorded']) => {
        await initialLoad;
        outline.addPoints(firstSeq, points);
        reportOutline();
    };

    events.on('pointsRecorded', appendPoints);
    const unsubscribeFromVisibility = device.subscribeToVisibility(reportOutline);
    return () => {
        isSubscribed = false;
        events.off('pointsRecorded', appendPoints);
        unsubscribeFromVisibility();
    };
}
