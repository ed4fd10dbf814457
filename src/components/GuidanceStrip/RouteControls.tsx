import { useTranslation } from 'react-i18next';
import { useToggleGuard } from '../../hooks/useToggleGuard';
import { useRunAction } from '../../providers/runtime';
import { useAppDispatch } from '../../store/hooks';
import { openSheet } from '../../store/uiSlice';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { PauseButton } from '../StatsBar/PauseButton';
import { StopGuidanceButton } from './StopGuidanceButton';

export function RouteControls({ isPaused }: { isPaused: boolean }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const runAction = useRunAction();
    const reverseGuidance = useToggleGuard(() => runAction(({ hike }) => hike.reverseGuidance()));
    return (
        <Row>
            <Row fill wrap>
                <Button
                    grow
                    compact
                    variant="tonal"
                    icon="swap-vertical"
                    label={t('guidance.reverse')}
                    onPress={reverseGuidance}
                />
                <StopGuidanceButton />
            </Row>
            <PauseButton
                isPaused={isPaused}
                label={t(isPaused ? 'guidance.resume' : 'guidance.pause')}
            />
            <IconButton
                variant="tonal"
                icon="bell-cog-outline"
                label={t('alerts.title')}
                onPress={() => dispatch(openSheet({ type: 'alerts' }))}
            />
        </Row>
    );
}
