import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { getCompassPoint } from '../../geo/heading';
import { useFormatter } from '../../providers/runtime';
import { FONTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { LeftToRight } from '../Layout/Layout';
import { styles } from './style';

const VIEW_BOX = '-170 -170 340 340';
const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_item, index) => index * 5);
const ROTATION = { duration: 160, easing: Easing.linear };

const DialFace = memo(function DialFace({ targetBearingDeg }: { targetBearingDeg: number | null }) {
    const { t } = useTranslation();
    const colors = useColors();
    const formatter = useFormatter();
    return (
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
            <Circle r={150} fill={colors.card} />
            {TICK_ANGLES_DEG.map((angleDeg) => {
                const isMajor = angleDeg % 30 === 0;
                const isCardinal = angleDeg % 90 === 0;
                const color =
                    angleDeg === 0
                        ? colors.danger
                        : isCardinal
                          ? colors.text
                          : colors.secondaryText;
                return (
                    <G key={angleDeg} transform={`rotate(${angleDeg})`}>
                        <Line
                            y1={-143}
                            y2={isMajor ? -128 : -136}
                            stroke={color}
                            strokeWidth={isMajor ? 2.5 : 1}
                            strokeLinecap="round"
                        />
                        {isMajor && (
                            <Text
                                y={isCardinal ? -100 : -110}
                                textAnchor="middle"
                                fill={color}
                                fontFamily={isCardinal ? FONTS.bold : FONTS.regular}
                                fontSize={isCardinal ? 24 : 13}
                            >
                                {isCardinal
                                    ? t(`compass.point.${getCompassPoint(angleDeg)}`)
                                    : formatter.formatNumber(angleDeg)}
                            </Text>
                        )}
                    </G>
                );
            })}
            <Path d="M0-84 13 0H-13Z" fill={colors.danger} />
            <Path d="M0 84 13 0H-13Z" fill={colors.border} />
            {targetBearingDeg !== null && (
                <G transform={`rotate(${targetBearingDeg})`}>
                    <Line
                        y2={-122}
                        stroke={colors.routeAhead}
                        strokeWidth={5}
                        strokeDasharray="0 10"
                        strokeLinecap="round"
                    />
                    <Path
                        d="M0-152 14-122 0-129-14-122Z"
                        fill={colors.routeAhead}
                        stroke={colors.routeAheadCasing}
                        strokeWidth={2}
                        strokeLinejoin="round"
                    />
                </G>
            )}
            <Circle r={7} fill={colors.card} stroke={colors.primary} strokeWidth={3} />
        </Svg>
    );
});

interface Props {
    /** Continuous across north, so that the animation takes the short way. */
    headingDeg: number;
    targetBearingDeg: number | null;
}

export function CompassDial({ headingDeg, targetBearingDeg }: Props) {
    const colors = useColors();
    const rotationStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: withTiming(`${(-headingDeg).toFixed(2)}deg`, ROTATION) }],
    }));
    return (
        <LeftToRight aria-hidden style={styles.dial}>
            <Animated.View style={[styles.layer, rotationStyle]}>
                <DialFace targetBearingDeg={targetBearingDeg} />
            </Animated.View>
            <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
                <Path d="M0-152-10-169H10Z" fill={colors.primary} />
            </Svg>
        </LeftToRight>
    );
}
