import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasLocationAccess, selectRecording } from '../../store/selectors';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { openSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Column } from '../Layout/Layout';
import { FloatingCard } from '../Map/MapChrome';
import { LiveFigures } from './LiveFigures';
import { PauseButton } from './PauseButton';
import { styles } from './style';

export const StatsBar = memo(function StatsBar() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const recording = useFocusedSelector(selectRecording);
    const hasLocationAccess = useAppSelector(selectHasLocationAccess);
    const isPaused = recording?.state === 'paused';

    return (
        <FloatingCard role="group" aria-label={t('recording.statistics')} style={styles.bar}>
            {recording || hasLocationAccess ? (
                <LiveFigures recording={recording} />
            ) : (
                <Column fill>
                    <AppText variant="label">{t('recording.idleTitle')}</AppText>
                    <AppText variant="caption" color="secondaryText">
                        {t('recording.idleBody')}
                    </AppText>
                </Column>
            )}
            {recording ? (
                <>
                    <PauseButton
                        isPaused={isPaused}
                        label={t(isPaused ? 'recording.resume' : 'recording.pause')}
                    />
                    <IconButton
                        variant="alarm"
                        icon="stop"
                        label={t('recording.stop')}
                        onPress={() => dispatch(openSheet({ type: 'saveRecording' }))}
                    />
                </>
            ) : (
                <Button
                    variant="alarm"
                    icon="record-circle-outline"
                    label={t('recording.record')}
                    onPress={() => dispatch(requestLocationIntent({ type: 'record' }))}
                />
            )}
        </FloatingCard>
    );
});
