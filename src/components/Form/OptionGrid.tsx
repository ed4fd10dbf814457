import type { ReactNode } from 'react';
import { AppText } from '../AppText/AppText';
import { Column, Row } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface Props<Value> {
    label: string;
    values: readonly Value[];
    selectedValue: Value | undefined;
    getLabel(value: Value): string;
    renderOption(value: Value, isSelected: boolean): ReactNode;
    onSelect(value: Value): void;
}

export function OptionGrid<Value extends string>({
    label,
    values,
    selectedValue,
    getLabel,
    renderOption,
    onSelect,
}: Props<Value>) {
    const styles = useStyles();
    return (
        <Column>
            <AppText variant="caption" color="secondaryText">
                {selectedValue ? `${label} · ${getLabel(selectedValue)}` : label}
            </AppText>
            <Row wrap role="radiogroup" aria-label={label} style={styles.optionGrid}>
                {values.map((value) => (
                    <Touchable
                        key={value}
                        role="radio"
                        aria-label={getLabel(value)}
                        aria-checked={value === selectedValue}
                        onPress={() => onSelect(value)}
                        style={styles.option}
                    >
                        {renderOption(value, value === selectedValue)}
                    </Touchable>
                ))}
            </Row>
        </Column>
    );
}
