import Svg, { Path, Rect } from 'react-native-svg';
import type { MapStyle } from '../../model/settings';

interface Palette {
    ground: string;
    forest?: string;
    water: string;
    shade?: string;
    contour?: string;
    road?: string;
    trail?: string;
}

const PALETTES: Record<MapStyle, Palette> = {
    topographic: {
        ground: '#F6F0E1',
        forest: '#CBE0B8',
        water: '#A9D0E6',
        shade: '#00000005',
        contour: '#D8C7A8',
        trail: '#55666B',
    },
    contours: {
        ground: '#F3DDB0',
        forest: '#A9CF88',
        water: '#8FC8EA',
        shade: '#00000008',
        contour: '#A8672B',
        trail: '#0D0E0E',
    },
    street: { ground: '#F2EFE9', forest: '#ADD19E', water: '#AAD3DF', road: '#F3B261' },
    satellite: { ground: '#6F7548', forest: '#27452A', water: '#12303F', shade: '#00000014' },
    relief: { ground: '#E9E4CB', water: '#B5D3E3', shade: '#00000016' },
    outdoors: {
        ground: '#E9F0D5',
        forest: '#BCDDA5',
        water: '#9CCBEA',
        shade: '#00000006',
        contour: '#BFB38F',
        trail: '#D1342B',
    },
};

const CONTOURS =
    'M96 30q10-9 20 0t-4 14-16-14Z M84 28q20-22 42-3t-8 30-34-27Z M70 27q30-38 68-8t-14 48-54-40Z M55 28q20-44 70-40M152 8q16 40-22 70M55 28q2 30 40 48';

const RIDGES =
    'M124-6Q110 12 107 33T92 58 84 88M107 33Q126 40 134 58T158 76M44-6Q32 10 34 24T18 50M34 24Q48 30 52 46';
/** Translucent strokes of growing width add up to a soft slope on one side of each ridge. */
const SHADE_WIDTHS = [3, 7, 12, 18, 25];

/** A drawn impression of a style, so that the sheet needs no tiles and no key. */
export function StylePreview({ mapStyle }: { mapStyle: MapStyle }) {
    const { ground, forest, water, shade, contour, road, trail } = PALETTES[mapStyle];
    return (
        <Svg
            aria-hidden
            width="100%"
            height="100%"
            viewBox="0 0 160 80"
            preserveAspectRatio="xMidYMid slice"
        >
            <Rect width="160" height="80" fill={ground} />
            {forest && (
                <Path
                    d="M0 0H62Q44 18 52 40T30 58 0 50ZM160 44Q138 50 134 66T104 80H160Z"
                    fill={forest}
                />
            )}
            {shade &&
                SHADE_WIDTHS.map((width) => (
                    <Path
                        key={width}
                        d={RIDGES}
                        transform={`translate(${width / 2} 0)`}
                        fill="none"
                        stroke={shade}
                        strokeWidth={width}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                ))}
            {contour && <Path d={CONTOURS} fill="none" stroke={contour} />}
            <Path d="M0 66Q18 54 40 64T52 80H0Z" fill={water} />
            {road && (
                <Path
                    d="M70 0 84 80M118 0 108 80M60 56 160 66M90 16 160 8"
                    stroke="#FFFFFF"
                    strokeWidth={3}
                />
            )}
            {road && (
                <Path d="M0 42Q60 48 90 34T160 28" fill="none" stroke={road} strokeWidth={4} />
            )}
            {trail && (
                <Path
                    d="M14 48 52 52 66 40 84 46 106 34"
                    fill="none"
                    stroke={trail}
                    strokeWidth={1.5}
                    strokeDasharray="4 3"
                />
            )}
        </Svg>
    );
}
