import { useRef, useState } from 'react';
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
    // A ref, because the start and the first change of a drag can arrive before the next render.
    const isDraggingRef = useRef(false);
    const displayedValue = draggedValue ?? value;

    const commitValue = (finalValue: number) => {
        setDraggedValue(null);
        onCommit(Math.round(finalValue));
    };
    const changeValue = (nextValue: number) => {
        // A screen reader changes the value without starting or completing a drag.
        if (isLive || !isDraggingRef.current) commitValue(nextValue);
        else setDraggedValue(nextValue);
    };
    const finishDrag = (finalValue: number) => {
        isDraggingRef.current = false;
        commitValue(finalValue);
    };
    return (
        <Column>
            <Row>
                <AppText fill>{label}</AppText>
                <AppText variant="label">{formatValue(displayedValue)}</AppText>
            </Row>
            <Slider
                accessibilityLabel={label}
                accessibilityValue={{ text: formatValue(displayedValue) }}
                value={value}
                minimumValue={range.min}
                maximumValue={range.max}
                step={step}
                tapToSeek
                minimumTrackTintColor={colors.chart}
                maximumTrackTintColor={colors.border}
                thumbTintColor={colors.primary}
                onSlidingStart={() => (isDraggingRef.current = true)}
                onValueChange={changeValue}
                onSlidingComplete={finishDrag}
                style={styles.slider}
            />
        </Column>
    );
}
