import { useToggleGuard } from '../../hooks/useToggleGuard';
import { useRunAction } from '../../providers/runtime';
import { useAppDispatch } from '../../store/hooks';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { IconButton } from '../Button/IconButton';

/** Pauses or resumes the recording and the guidance together. */
export function PauseButton({ isPaused, label }: { isPaused: boolean; label: string }) {
    const dispatch = useAppDispatch();
    const runAction = useRunAction();
    const togglePause = useToggleGuard(() =>
        isPaused
            ? dispatch(requestLocationIntent({ type: 'resume' }))
            : runAction(({ hike }) => hike.setPaused(true)),
    );
    return (
        <IconButton
            variant={isPaused ? 'selected' : 'tonal'}
            icon={isPaused ? 'play' : 'pause'}
            label={label}
            onPress={togglePause}
        />
    );
}
