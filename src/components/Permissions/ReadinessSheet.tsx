import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRunAction, useServices } from '../../providers/runtime';
import { hasPrecisePosition } from '../../services/permissions/permissionState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPermissions } from '../../store/selectors';
import { closeSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import type { IconName } from '../Icon/Icon';
import { ListRowContent } from '../ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';
import { StatusPill } from '../StatusPill/StatusPill';

interface RowProps {
    topic: 'location' | 'notifications' | 'background' | 'battery';
    icon: IconName;
    isReady: boolean;
    disabled?: boolean;
    requestAccess(): Promise<void>;
}

function ReadinessRow({ topic, icon, isReady, disabled, requestAccess }: RowProps) {
    const { t } = useTranslation();
    const runAction = useRunAction();
    const title = t(`readiness.item.${topic}.title`);
    const requestAccessAndReattach = () =>
        runAction(async ({ hike }) => {
            await requestAccess();
            await hike.reattachToSystem({ isLaunch: false });
        });
    return (
        <View role="group" aria-label={title}>
            <ListRowContent
                icon={icon}
                title={title}
                subtitle={t(`readiness.item.${topic}.reason`)}
            >
                {isReady ? (
                    <StatusPill tone="success" icon="check" text={t('readiness.ready')} />
                ) : (
                    <Button
                        compact
                        variant="selected"
                        label={t('readiness.fix')}
                        disabled={disabled}
                        onPress={requestAccessAndReattach}
                    />
                )}
            </ListRowContent>
        </View>
    );
}

export function ReadinessSheet() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { device, hike } = useServices();
    const { location, notifications, isBatteryOptimized } = useAppSelector(selectPermissions);
    const hasLocation = hasPrecisePosition(location);
    return (
        <Sheet icon="hiking" title={t('readiness.title')}>
            <AppText color="secondaryText">{t('readiness.body')}</AppText>
            <ReadinessRow
                topic="location"
                icon="crosshairs-gps"
                isReady={hasLocation}
                requestAccess={() => hike.permissions.requestLocation()}
            />
            <ReadinessRow
                topic="notifications"
                icon="bell-outline"
                isReady={notifications === 'granted'}
                requestAccess={() => hike.permissions.requestNotifications()}
            />
            <ReadinessRow
                topic="background"
                icon="cellphone-lock"
                isReady={location === 'always'}
                disabled={!hasLocation}
                requestAccess={() => hike.permissions.requestBackgroundLocation()}
            />
            {device.system === 'android' && (
                <ReadinessRow
                    topic="battery"
                    icon="battery-heart-variant"
                    isReady={!isBatteryOptimized}
                    requestAccess={() => device.openBatterySettings()}
                />
            )}
            <Button label={t('common.done')} onPress={() => dispatch(closeSheet())} />
        </Sheet>
    );
}
