import { useTranslation } from 'react-i18next';
import { OFF_ROUTE_THRESHOLD_M_RANGE } from '../../model/settings';
import { useFormatter, useRunAction } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/settings';
import { Button } from '../Button/Button';
import { SliderField } from '../Form/SliderField';
import { SwitchField } from '../Form/SwitchField';
import { Column } from '../Layout/Layout';

export function AlertSettings() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatter = useFormatter();
    const runAction = useRunAction();
    const settings = useAppSelector(selectSettings);
    return (
        <>
            <Column>
                <SliderField
                    label={t('alerts.threshold')}
                    value={settings.offRouteThresholdM}
                    range={OFF_ROUTE_THRESHOLD_M_RANGE}
                    step={10}
                    formatValue={(thresholdM) => formatter.formatLength(thresholdM).text}
                    onCommit={(offRouteThresholdM) =>
                        dispatch(updateSettings({ offRouteThresholdM }))
                    }
                />
                <SwitchField
                    icon="volume-high"
                    title={t('alerts.beep')}
                    value={settings.beep}
                    onChange={(beep) => dispatch(updateSettings({ beep }))}
                />
                <SwitchField
                    icon="vibrate"
                    title={t('alerts.vibrate')}
                    value={settings.vibrate}
                    onChange={(vibrate) => dispatch(updateSettings({ vibrate }))}
                />
            </Column>
            <Button
                variant="tonal"
                icon="bell-ring-outline"
                label={t('alerts.test')}
                onPress={() => runAction(({ hike }) => hike.notifier.raiseTestAlert())}
            />
        </>
    );
}
