import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSheetNavigation } from '../../hooks/useSheetNavigation';
import { MAP_STYLES, type MapStyle } from '../../model/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/settings';
import { closeSheet } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';
import { StylePreview } from './StylePreview';

export function LayersSheet() {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const openScreen = useSheetNavigation();
    const settings = useAppSelector(selectSettings);
    const hasKey = settings.outdoorsKey !== '';

    const selectStyle = (mapStyle: MapStyle) => {
        dispatch(closeSheet());
        void dispatch(updateSettings({ mapStyle }));
    };
    return (
        <Sheet title={t('layers.title')}>
            <Row wrap gap="md" role="radiogroup" aria-label={t('layers.title')} style={styles.grid}>
                {MAP_STYLES.map((style) => {
                    const isSelected = style === settings.mapStyle;
                    const isLocked = style === 'outdoors' && !hasKey;
                    return (
                        <Touchable
                            key={style}
                            role="radio"
                            aria-checked={isSelected}
                            disabled={isLocked}
                            onPress={() => selectStyle(style)}
                            style={styles.option}
                        >
                            <View style={[styles.preview, isSelected && styles.selectedPreview]}>
                                <StylePreview mapStyle={style} />
                                {(isSelected || isLocked) && (
                                    <View style={styles.badge}>
                                        <Icon
                                            name={isLocked ? 'lock' : 'check'}
                                            size={16}
                                            color="black"
                                        />
                                    </View>
                                )}
                            </View>
                            <AppText variant={isSelected ? 'smallLabel' : 'small'} centered>
                                {t(`layers.style.${style}`)}
                            </AppText>
                        </Touchable>
                    );
                })}
            </Row>
            {!hasKey && (
                <ListRow
                    icon="key-outline"
                    title={t('layers.addKey')}
                    subtitle={t('layers.addKeyHint')}
                    onPress={() =>
                        openScreen('Tabs', { screen: 'Settings', params: { field: 'outdoorsKey' } })
                    }
                />
            )}
        </Sheet>
    );
}
