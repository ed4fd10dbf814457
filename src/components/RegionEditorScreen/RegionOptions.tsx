import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Bounds } from '../../geo/bounds';
import { countTiles } from '../../geo/tileGrid';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { MAX_REGION_TILE_COUNT, type RegionDefinition } from '../../model/region';
import type { MapStyle } from '../../model/settings';
import { useFormatter, useServices } from '../../providers/runtime';
import { estimateRegionBytes, getRegionRefusal } from '../../services/regions/regionDefinitions';
import {
    DOWNLOADABLE_STYLES,
    getMaxTileZoom,
    hasOverviewOnlyCorner,
    OVERVIEW_ZOOM,
} from '../../services/tiles/tileProviders';
import { AlertText } from '../AppText/AlertText';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { ChoiceGroup } from '../Form/ChoiceGroup';
import { SliderField } from '../Form/SliderField';
import { Column, Row } from '../Layout/Layout';
import { FloatingCard } from '../Map/MapChrome';
import { styles } from './style';

interface Props {
    bbox: Bounds;
    mapStyle: MapStyle;
    onChangeStyle(mapStyle: MapStyle): void;
    onContinue(definition: Omit<RegionDefinition, 'name'>): void;
}

const ZOOM_RANGE = { min: 2, max: 16 };

export function RegionOptions({ bbox, mapStyle, onChangeStyle, onContinue }: Props) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const { tileFiles } = useServices();
    const loadFreeBytes = useCallback(() => tileFiles.getFreeBytes(), [tileFiles]);
    const freeBytes = useAsyncValue(loadFreeBytes) ?? Infinity;
    const [requestedZoom, setRequestedZoom] = useState({ min: 8, max: ZOOM_RANGE.max });

    const availableZoom = getMaxTileZoom(mapStyle, bbox);
    const lacksDetail = requestedZoom.max > OVERVIEW_ZOOM && hasOverviewOnlyCorner(mapStyle, bbox);
    const maxZoom = Math.min(requestedZoom.max, availableZoom);
    const definition = {
        bbox,
        style: mapStyle,
        minZoom: Math.min(requestedZoom.min, maxZoom),
        maxZoom,
    };
    const refusal = getRegionRefusal(definition, freeBytes);
    const tileCount = countTiles(definition);
    const sliderProps = {
        range: ZOOM_RANGE,
        step: 1,
        isLive: true,
        formatValue: (zoom: number) => formatter.formatNumber(Math.min(zoom, availableZoom)),
    };

    return (
        <FloatingCard style={styles.options}>
            {/* Above the sliders, so that its appearance does not move them during a drag. */}
            {refusal ? (
                <AlertText variant="caption" color="danger">
                    {t(`regions.refusal.${refusal}`, {
                        limit: formatter.formatNumber(MAX_REGION_TILE_COUNT),
                        free: formatter.formatBytes(freeBytes).text,
                    })}
                </AlertText>
            ) : (
                (lacksDetail || availableZoom < requestedZoom.max) && (
                    <AppText variant="caption" color="secondaryText">
                        {lacksDetail
                            ? t('regions.overviewOnly', { zoom: OVERVIEW_ZOOM })
                            : t('regions.enlarged', { zoom: availableZoom })}
                    </AppText>
                )
            )}
            <ScrollView bounces={false} contentContainerStyle={styles.optionsContent}>
                <ChoiceGroup
                    label={t('layers.title')}
                    values={DOWNLOADABLE_STYLES}
                    selectedValue={mapStyle}
                    getLabel={(style) => t(`layers.style.${style}`)}
                    onSelect={onChangeStyle}
                />
                <Row gap="lg">
                    <Column fill>
                        <SliderField
                            {...sliderProps}
                            label={t('regions.minZoom')}
                            value={requestedZoom.min}
                            onCommit={(min) =>
                                setRequestedZoom(({ max }) => ({ min, max: Math.max(min, max) }))
                            }
                        />
                    </Column>
                    <Column fill>
                        <SliderField
                            {...sliderProps}
                            label={t('regions.maxZoom')}
                            value={requestedZoom.max}
                            onCommit={(max) =>
                                setRequestedZoom(({ min }) => ({ max, min: Math.min(min, max) }))
                            }
                        />
                    </Column>
                </Row>
            </ScrollView>
            <Row>
                <Column fill>
                    <AppText variant="label">
                        {t('regions.approximateSize', {
                            size: formatter.formatBytes(estimateRegionBytes(definition)).text,
                        })}
                    </AppText>
                    <AppText variant="caption" color="secondaryText">
                        {t('regions.tileCount', {
                            count: tileCount,
                            number: formatter.formatNumber(tileCount),
                        })}
                    </AppText>
                </Column>
                <Button
                    label={t('common.continue')}
                    disabled={refusal !== null}
                    onPress={() => onContinue(definition)}
                />
            </Row>
        </FloatingCard>
    );
}
