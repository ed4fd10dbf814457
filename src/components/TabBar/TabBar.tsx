import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabRoutes } from '../../navigation/routes';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

const TABS = {
    Tracks: { icon: 'routes', labelKey: 'tabs.tracks' },
    Waypoints: { icon: 'map-marker-multiple-outline', labelKey: 'tabs.waypoints' },
    Map: { icon: 'map-outline', labelKey: 'map.title' },
    Offline: { icon: 'download-box-outline', labelKey: 'tabs.offline' },
    Settings: { icon: 'cog-outline', labelKey: 'settings.title' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const { t } = useTranslation();
    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map(({ key, name }, index) => {
                const { icon, labelKey } = TABS[name as keyof TabRoutes];
                const isSelected = index === state.index;
                const color = isSelected ? 'mint' : 'white';
                return (
                    <Touchable
                        key={key}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(name)}
                        style={styles.tab}
                    >
                        {isSelected && <View style={styles.indicator} />}
                        <Icon name={icon} color={color} />
                        <AppText
                            variant="captionLabel"
                            color={color}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={1.15}
                            style={styles.label}
                        >
                            {t(labelKey)}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
