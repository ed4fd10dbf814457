import { useRunAction } from '../../providers/runtime';
import { useAppDispatch } from '../../store/hooks';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { IconButton } from '../Button/IconButton';

/** Pauses or resumes the recording and the guidance together. */
export function PauseButton({ isPaused, label }: { isPaused: boolean; label: string }) {
    const dispatch = useAppDispatch();
    const runAction = useRunAction();
    return isPaused ? (
        <IconButton
            key="resume"
            variant="selected"
            icon="play"
            label={label}
            onPress={() => dispatch(requestLocationIntent({ type: 'resume' }))}
        />
    ) : (
        <IconButton
            key="pause"
            variant="tonal"
            icon="pause"
            label={label}
            onPress={() => runAction(({ hike }) => hike.setPaused(true))}
        />
    );
}
