import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../providers/runtime';
import { useAppDispatch } from '../../store/hooks';
import type { ReturnMode } from '../../store/sheets';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { closeSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';

interface Props {
    mode: ReturnMode;
    trackName: string;
    /** Null when there is no position to measure from. */
    distanceM: number | null;
}

export function DistantRecordingSheet({ mode, trackName, distanceM }: Props) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatter = useFormatter();
    return (
        <Sheet icon="map-marker-distance" title={t('guidance.distantTitle')}>
            <AppText color="secondaryText">
                {distanceM === null
                    ? t('guidance.distantUnknown', { name: trackName })
                    : t('guidance.distantBody', {
                          name: trackName,
                          distance: formatter.formatDistance(distanceM).text,
                      })}
            </AppText>
            <Button
                label={t('common.continue')}
                onPress={() =>
                    dispatch(
                        requestLocationIntent({ type: 'returnToStart', mode, isConfirmed: true }),
                    )
                }
            />
            <Button
                variant="plain"
                label={t('common.cancel')}
                onPress={() => dispatch(closeSheet())}
            />
        </Sheet>
    );
}
