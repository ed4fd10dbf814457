import { useTranslation } from 'react-i18next';
import { type Track, TRACK_COLOURS } from '../../model/track';
import { useRunAction } from '../../providers/runtime';
import { ColourPicker } from '../Form/ColourPicker';
import { SwitchField } from '../Form/SwitchField';

export function TrackAppearance({ track }: { track: Track }) {
    const { t } = useTranslation();
    const runAction = useRunAction();
    return (
        <>
            <SwitchField
                icon="eye-outline"
                title={t('common.showOnMap')}
                value={track.visible}
                onChange={(visible) =>
                    runAction(({ tracks }) => tracks.updateTrack(track.id, { visible }))
                }
            />
            <ColourPicker
                palette={TRACK_COLOURS}
                selectedHex={track.colour}
                onSelect={(name) =>
                    runAction(({ tracks }) =>
                        tracks.updateTrack(track.id, { colour: TRACK_COLOURS[name] }),
                    )
                }
            />
        </>
    );
}
