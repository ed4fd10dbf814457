import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { UNIT_SYSTEMS } from '../../model/settings';
import type { TabRoutes } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/settings';
import { openSheet } from '../../store/uiSlice';
import { SPACING } from '../../theme/metrics';
import { AlertSettings } from '../AlertSettings/AlertSettings';
import { AppText } from '../AppText/AppText';
import { ChoiceGroup } from '../Form/ChoiceGroup';
import { LanguageChoice } from '../Form/LanguageChoice';
import { SwitchField } from '../Form/SwitchField';
import { ListRow } from '../ListRow/ListRow';
import { Page } from '../Page/Page';
import { Section } from '../Page/Section';
import { MapSettings } from './MapSettings';
import { SupportLinks } from './SupportLinks';

export function SettingsScreen({
    route: { params },
    navigation,
}: BottomTabScreenProps<TabRoutes, 'Settings'>) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const settings = useAppSelector(selectSettings);
    const scrollRef = useRef<ScrollView>(null);
    const [mapSectionY, setMapSectionY] = useState(0);

    useEffect(() => {
        if (params?.field !== 'outdoorsKey' || mapSectionY === 0) return;
        scrollRef.current?.scrollTo({ y: mapSectionY - SPACING.lg, animated: false });
        navigation.setParams({ field: undefined });
    }, [navigation, params, mapSectionY]);

    return (
        <Page title={t('settings.title')} scrollRef={scrollRef}>
            <Section title={t('settings.appearance')}>
                <AppText variant="caption" color="secondaryText">
                    {t('settings.language')}
                </AppText>
                <LanguageChoice />
                <AppText variant="caption" color="secondaryText">
                    {t('settings.units')}
                </AppText>
                <ChoiceGroup
                    label={t('settings.units')}
                    values={UNIT_SYSTEMS}
                    selectedValue={settings.units}
                    getLabel={(units) => t(`settings.unitSystem.${units}`)}
                    onSelect={(units) => dispatch(updateSettings({ units }))}
                />
            </Section>
            <Section title={t('settings.onTheTrail')}>
                <ListRow
                    icon="hiking"
                    title={t('readiness.title')}
                    subtitle={t('settings.readinessHint')}
                    onPress={() => dispatch(openSheet({ type: 'readiness' }))}
                />
                <SwitchField
                    icon="cellphone-screenshot"
                    title={t('settings.keepScreenOn')}
                    subtitle={t('settings.keepScreenOnHint')}
                    value={settings.keepScreenOn}
                    onChange={(keepScreenOn) => dispatch(updateSettings({ keepScreenOn }))}
                />
            </Section>
            <Section title={t('alerts.title')}>
                <AlertSettings />
            </Section>
            <View onLayout={({ nativeEvent }) => setMapSectionY(nativeEvent.layout.y)}>
                <MapSettings />
            </View>
            <Section title={t('settings.dataAndHelp')}>
                <SupportLinks />
            </Section>
        </Page>
    );
}
