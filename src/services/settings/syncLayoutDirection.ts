import { isRightToLeft } from '../../model/settings';
import type { CoreContext } from '../context';

/** Reloads the app once if the layout direction does not match the language. */
export async function syncLayoutDirection({
    device,
    settings,
    deviceState,
}: CoreContext): Promise<void> {
    const expectedRightToLeft = isRightToLeft(settings.current.language);
    const { pendingRightToLeft } = deviceState.current;
    if (device.isLayoutRightToLeft() === expectedRightToLeft) {
        if (pendingRightToLeft !== null)
            await deviceState.updateState({ pendingRightToLeft: null });
        return;
    }
    if (pendingRightToLeft === expectedRightToLeft) return;
    await deviceState.updateState({ pendingRightToLeft: expectedRightToLeft });
    await device.reloadWithLayoutDirection(expectedRightToLeft);
}
