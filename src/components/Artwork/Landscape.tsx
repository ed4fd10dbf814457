import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme/colors';
import { useIsDarkTheme } from '../../theme/useColors';
import { Cairn } from './Cairn';

const DAY = {
    skyTop: '#BFE8DD',
    skyBottom: '#F6EBCB',
    sun: '#F6CE6B',
    far: '#79C6BA',
    near: '#2A9D87',
    ground: '#264653',
};
const NIGHT = {
    skyTop: '#12242C',
    skyBottom: '#1B3440',
    sun: '#DFE17B',
    far: '#264653',
    near: '#235B5C',
    ground: '#207665',
};

/** Fills its parent; a short parent crops the sky. */
export function Landscape({ isCompact }: { isCompact?: boolean }) {
    const palette = useIsDarkTheme() ? NIGHT : DAY;
    const gradientId = useId();
    return (
        <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox={isCompact ? '0 100 390 250' : '0 0 390 420'}
            preserveAspectRatio="xMidYMax slice"
        >
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={palette.skyTop} />
                    <Stop offset="0.55" stopColor={palette.skyBottom} />
                </LinearGradient>
            </Defs>
            <Rect width="390" height="420" fill={`url(#${gradientId})`} />
            <Circle cx="290" cy="156" r="38" fill={palette.sun} />
            <Path
                d="M0 220 70 150 112 186 176 116 250 196 300 172 390 236V420H0Z"
                fill={palette.far}
            />
            <Path d="M0 280 60 236 135 272 220 214 310 280 390 244V420H0Z" fill={palette.near} />
            <Path d="M0 360Q110 302 200 322T390 316V420H0Z" fill={palette.ground} />
            {!isCompact && (
                <Path
                    d="M196 362Q250 338 345 352Q385 362 320 378Q230 388 196 362Z"
                    fill={BRAND_COLORS.mint}
                />
            )}
            <Cairn transform="translate(88 240) scale(0.85)" />
        </Svg>
    );
}
