import { Circle, G, Rect } from 'react-native-svg';
import { CAIRN_STONES, CAIRN_TOP_STONE } from '../../theme/cairn';
import { BRAND_COLORS } from '../../theme/colors';

/** The app's mark, 100 units square, for use inside an Svg. */
export function Cairn({ transform }: { transform?: string }) {
    return (
        <G transform={transform}>
            {CAIRN_STONES.map((stone) => (
                <Rect key={stone.y} {...stone} fill={BRAND_COLORS.white} />
            ))}
            <Circle {...CAIRN_TOP_STONE} fill={BRAND_COLORS.mint} />
        </G>
    );
}
