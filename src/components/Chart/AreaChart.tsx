import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useMemo, useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { FONTS } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { LeftToRight } from '../Layout/Layout';
import type { AxisTick } from './axisTicks';

interface Props {
    label: string;
    height: number;
    xValues: number[];
    yValues: number[];
    /** The first and last y tick bound the plot. Without axes the chart is a bare profile. */
    axes?: { xTicks: AxisTick[]; yTicks: AxisTick[] };
    marker?: { x: number; y: number } | null;
    onScrub?(x: number): void;
}

const MARKER_RADIUS = 5;
const EDGE = 8;
const Y_AXIS_WIDTH = 44;
const X_AXIS_HEIGHT = 20;
const SCRUB_OFFSET = 6;
/** A label this close to the right edge is aligned to it instead of being centred. */
const LABEL_HALF_WIDTH = 20;

export function AreaChart({ label, height, xValues, yValues, axes, marker, onScrub }: Props) {
    const colors = useColors();
    const [width, setWidth] = useState(0);
    const left = axes ? Y_AXIS_WIDTH : EDGE;
    const bottom = axes ? height - X_AXIS_HEIGHT : height;
    const minY = axes?.yTicks[0].value ?? Math.min(...yValues);
    const maxY = axes?.yTicks.at(-1)?.value ?? Math.max(...yValues);

    const { scaleX, scaleY, linePath, areaPath } = useMemo(() => {
        const x = scaleLinear(
            [xValues[0], xValues[xValues.length - 1]],
            [left, width - EDGE],
        ).clamp(true);
        const y = scaleLinear([minY, maxY], [Math.min(bottom, height - EDGE), EDGE]);
        const points = xValues.map((value, index): [number, number] => [
            x(value),
            y(yValues[index]),
        ]);
        return {
            scaleX: x,
            scaleY: y,
            linePath: line()(points) ?? '',
            areaPath: area().y0(bottom)(points) ?? '',
        };
    }, [xValues, yValues, left, bottom, width, height, minY, maxY]);

    const scrubTo = ({ x }: { x: number }) => onScrub?.(scaleX.invert(x));
    const scrubGesture = Gesture.Pan()
        .enabled(onScrub !== undefined)
        .runOnJS(true)
        .activeOffsetX([-SCRUB_OFFSET, SCRUB_OFFSET])
        .onBegin(scrubTo)
        .onUpdate(scrubTo);
    const labelProps = { fontFamily: FONTS.regular, fontSize: 11, fill: colors.secondaryText };

    return (
        <GestureDetector gesture={scrubGesture} touchAction="pan-y">
            <LeftToRight
                accessible
                role="img"
                aria-label={label}
                style={{ height }}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            >
                {width > 0 && (
                    <Svg width={width} height={height}>
                        {axes?.yTicks.map(({ value, text }) => (
                            <G key={value}>
                                <Line
                                    x1={left}
                                    x2={width - EDGE}
                                    y1={scaleY(value)}
                                    y2={scaleY(value)}
                                    stroke={colors.border}
                                />
                                <Text {...labelProps} x={0} y={scaleY(value) + 4}>
                                    {text}
                                </Text>
                            </G>
                        ))}
                        {axes?.xTicks.map(({ value, text }) => (
                            <Text
                                {...labelProps}
                                key={value}
                                x={Math.min(scaleX(value), width - LABEL_HALF_WIDTH)}
                                y={height - 4}
                                textAnchor="middle"
                            >
                                {text}
                            </Text>
                        ))}
                        <Path d={areaPath} fill={colors.chart} fillOpacity={0.2} />
                        <Path
                            d={linePath}
                            fill="none"
                            stroke={colors.chart}
                            strokeWidth={2}
                            strokeLinejoin="round"
                        />
                        {marker && (
                            <G transform={`translate(${scaleX(marker.x)} 0)`}>
                                <Line y1={scaleY(marker.y)} y2={bottom} stroke={colors.primary} />
                                <Circle
                                    cy={scaleY(marker.y)}
                                    r={MARKER_RADIUS}
                                    fill={colors.primary}
                                    stroke={colors.card}
                                    strokeWidth={2}
                                />
                            </G>
                        )}
                    </Svg>
                )}
            </LeftToRight>
        </GestureDetector>
    );
}
