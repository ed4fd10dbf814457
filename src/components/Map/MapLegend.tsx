import { View } from 'react-native';
import { getMetresPerPixel, type Viewport } from '../../geo/viewport';
import type { MapStyle } from '../../model/settings';
import { useFormatter } from '../../providers/runtime';
import { AppText } from '../AppText/AppText';
import { MapCredit } from './MapCredit';
import { styles } from './style';

const MAX_SCALE_WIDTH = 120;

/** The largest of 1, 2 and 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
    const magnitude = 10 ** Math.floor(Math.log10(value));
    return magnitude * ([5, 2].find((step) => step * magnitude <= value) ?? 1);
}

/** The scale bar above the provider's credit. */
export function MapLegend({ viewport, mapStyle }: { viewport: Viewport; mapStyle?: MapStyle }) {
    const formatter = useFormatter();
    const metresPerPixel = getMetresPerPixel(viewport.camera);
    const maxLengthM = metresPerPixel * MAX_SCALE_WIDTH;
    const unit =
        maxLengthM >= formatter.units.distance.size
            ? formatter.units.distance
            : formatter.units.length;
    const lengthM = roundDownToStep(maxLengthM / unit.size) * unit.size;
    return (
        <View style={styles.legend}>
            <View style={[styles.scale, { width: lengthM / metresPerPixel }]}>
                <AppText
                    variant="footnote"
                    color="black"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1}
                >
                    {formatter.formatQuantity(lengthM, unit).text}
                </AppText>
            </View>
            <MapCredit viewport={viewport} mapStyle={mapStyle} />
        </View>
    );
}
