import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TRACK_COLOURS } from '../../model/track';
import type { WaypointColour } from '../../model/waypoint';
import { getContrastColorName } from '../../theme/colors';
import { Icon } from '../Icon/Icon';
import { OptionGrid } from './OptionGrid';
import { useStyles } from './style';

interface Props<Name extends string> {
    palette: Record<Name, string>;
    selectedHex: string;
    onSelect(name: Name): void;
}

export function ColourPicker<Name extends WaypointColour | keyof typeof TRACK_COLOURS>({
    palette,
    selectedHex,
    onSelect,
}: Props<Name>) {
    const { t } = useTranslation();
    const styles = useStyles();
    const names = Object.keys(palette) as Name[];
    return (
        <OptionGrid<Name>
            label={t('common.colour')}
            values={names}
            selectedValue={names.find((name) => palette[name] === selectedHex)}
            getLabel={(name: WaypointColour | keyof typeof TRACK_COLOURS) => t(`colour.${name}`)}
            onSelect={onSelect}
            renderOption={(name, isSelected) => (
                <View style={[styles.swatch, { backgroundColor: palette[name] }]}>
                    {isSelected && (
                        <Icon name="check" size={20} color={getContrastColorName(palette[name])} />
                    )}
                </View>
            )}
        />
    );
}
