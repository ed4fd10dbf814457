import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './style';

interface Props<Value> {
    label: string;
    values: readonly Value[];
    selectedValue: Value;
    getLabel(value: Value): string;
    onSelect(value: Value): void;
}

const COLUMN_COUNT = 3;

export function ChoiceGroup<Value extends string>({
    label,
    values,
    selectedValue,
    getLabel,
    onSelect,
}: Props<Value>) {
    const styles = useStyles();
    return (
        <Row wrap role="radiogroup" aria-label={label}>
            {values.map((value) => {
                const isSelected = value === selectedValue;
                return (
                    <Touchable
                        key={value}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(value)}
                        style={[
                            styles.choice,
                            values.length > COLUMN_COUNT && styles.gridChoice,
                            isSelected && styles.selectedChoice,
                        ]}
                    >
                        {isSelected && <Icon name="check" size={16} color="black" />}
                        <AppText
                            variant="smallLabel"
                            color={isSelected ? 'black' : 'primary'}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                        >
                            {getLabel(value)}
                        </AppText>
                    </Touchable>
                );
            })}
        </Row>
    );
}
