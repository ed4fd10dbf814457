import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../providers/runtime';
import {
    getLocationRemedy,
    hasPrecisePosition,
    type LocationProblem,
} from '../../services/permissions/permissionState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPermissions } from '../../store/selectors';
import type { LocationIntent } from '../../store/sheets';
import { closeSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';

const PURPOSES = {
    followMe: 'followMe',
    record: 'record',
    resume: 'record',
    share: 'share',
    follow: 'guidance',
    navigate: 'guidance',
    returnToStart: 'guidance',
} as const;

const PROBLEM_ICONS: Record<LocationProblem, IconName> = {
    neverAsked: 'crosshairs-gps',
    denied: 'crosshairs-question',
    blocked: 'cellphone-cog',
    expired: 'timer-sand-complete',
    revoked: 'map-marker-alert-outline',
    serviceOff: 'crosshairs-off',
    approximate: 'map-marker-radius-outline',
};

/** Stays open during the prompt or a visit to the system settings, and so keeps `intent` pending. */
export function PermissionSheet({ intent }: { intent: LocationIntent }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const runAction = useRunAction();
    const permissions = useAppSelector(selectPermissions);
    const { location } = permissions;
    if (hasPrecisePosition(location)) return null;

    const title =
        location === 'neverAsked'
            ? t(`permission.purpose.${PURPOSES[intent.type]}`)
            : t(`permission.title.${location}`);
    return (
        <Sheet icon={PROBLEM_ICONS[location]} title={title}>
            <AppText color="secondaryText">{t(`permission.body.${location}`)}</AppText>
            <Row gap="md">
                <Icon name="cellphone-lock" color="success" />
                <AppText>{t('permission.staysOnPhone')}</AppText>
            </Row>
            <Row gap="md">
                <Icon name="map-outline" color="success" />
                <AppText>{t('permission.worksWithout')}</AppText>
            </Row>
            <Button
                label={t(`permission.remedy.${getLocationRemedy(permissions)}`)}
                onPress={() => runAction(({ hike }) => hike.permissions.requestLocation())}
            />
            {location === 'denied' && (
                <Button
                    variant="tonal"
                    label={t('permission.remedy.appSettings')}
                    onPress={() => runAction(({ device }) => device.openAppSettings())}
                />
            )}
            <Button
                variant="plain"
                label={t('common.notNow')}
                onPress={() => dispatch(closeSheet())}
            />
        </Sheet>
    );
}
