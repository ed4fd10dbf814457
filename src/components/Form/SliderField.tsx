import { useState } from 'react';
import { useViewPorts } from '../../providers/runtime';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText/AppText';
import { Column, Row } from '../Layout/Layout';
import { useStyles } from './style';

interface Props {
    label: string;
    value: number;
    range: { min: number; max: number };
    step: number;
    formatValue(value: number): string;
    /** Commits during the drag, not only when the thumb is released. */
    isLive?: boolean;
    onCommit(value: number): void;
}

export function SliderField({ label, value, range, step, formatValue, isLive, onCommit }: Props) {
    const { Slider } = useViewPorts();
    const styles = useStyles();
    const colors = useColors();
    const [draggedValue, setDraggedValue] = useState<number | null>(null);
    const displayedValue = draggedValue ?? value;

    const commitValue = (finalValue: number) => {
        setDraggedValue(null);
        onCommit(Math.round(finalValue));
    };
    return (
        <Column>
            <Row>
                <AppText fill>{label}</AppText>
                <AppText variant="label">{formatValue(displayedValue)}</AppText>
            </Row>
            <Slider
                accessibilityLabel={label}
                aria-valuetext={formatValue(displayedValue)}
                value={value}
                minimumValue={range.min}
                maximumValue={range.max}
                step={step}
                tapToSeek
                minimumTrackTintColor={colors.chart}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.primary}
                onSlidingStart={setDraggedValue}
                // A screen reader changes the value without starting or completing a drag.
                onValueChange={isLive || draggedValue === null ? commitValue : setDraggedValue}
                onSlidingComplete={commitValue}
                style={styles.slider}
            />
        </Column>
    );
}
