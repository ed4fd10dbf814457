import Svg, { Circle, G, Path } from 'react-native-svg';
import GLYPHS from '../../../assets/symbols/glyphs.json';
import type { WaypointSymbol } from '../../model/waypoint';
import { getContrastColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

interface Props {
    symbol: WaypointSymbol;
    /** `#RRGGBB`. */
    background: string;
    size: number;
}

export function SymbolBadge({ symbol, background, size }: Props) {
    const colors = useColors();
    const glyph = GLYPHS[symbol];
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
            <Circle cx={20} cy={20} r={19.5} fill={background} stroke={colors.border} />
            <G
                transform={`translate(9 9) scale(${22 / glyph.size})`}
                fill={colors[getContrastColorName(background)]}
            >
                {glyph.paths.map((path) => (
                    <Path key={path} d={path} />
                ))}
            </G>
        </Svg>
    );
}
