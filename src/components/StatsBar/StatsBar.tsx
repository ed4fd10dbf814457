import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasLocationAccess, selectRecording } from '../../store/selectors';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { openSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { FloatingCard } from '../Map/MapChrome';
import { LiveFigures } from './LiveFigures';
import { PauseButton } from './PauseButton';
import { StatusLine } from './StatusLine';
import { styles } from './style';

export const StatsBar = memo(function StatsBar() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isNarrow = useIsNarrowScreen();
    const recording = useFocusedSelector(selectRecording);
    const isLive = useAppSelector(selectHasLocationAccess) || recording !== null;
    const isPaused = recording?.state === 'paused';

    return (
        <FloatingCard role="group" aria-label={t('recording.statistics')} style={styles.bar}>
            {isLive && isNarrow && <StatusLine recording={recording} />}
            <Row>
                {isLive ? (
                    <Column fill>
                        {!isNarrow && <StatusLine recording={recording} />}
                        <LiveFigures recording={recording} />
                    </Column>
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
                        compact={isNarrow}
                        icon="record-circle-outline"
                        label={t('recording.record')}
                        onPress={() => dispatch(requestLocationIntent({ type: 'record' }))}
                    />
                )}
            </Row>
        </FloatingCard>
    );
});
