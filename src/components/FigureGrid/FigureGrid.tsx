import type { Quantity } from '../../i18n/Formatter';
import { AppText } from '../AppText/AppText';
import { Column, Row } from '../Layout/Layout';
import { styles } from './style';

export const MISSING_VALUE = '–';

export interface Figure {
    label: string;
    /** Null is shown as a dash. */
    quantity: Quantity | string | null;
}

export function FigureGrid({ figures }: { figures: Figure[] }) {
    return (
        <Row style={styles.grid}>
            {figures.map(({ label, quantity }) => (
                <Column key={label} fill accessible>
                    <Row wrap style={styles.quantity}>
                        <AppText variant="figure">
                            {typeof quantity === 'string'
                                ? quantity
                                : (quantity?.value ?? MISSING_VALUE)}
                        </AppText>
                        {typeof quantity === 'object' && (
                            <AppText variant="captionLabel" color="secondaryText">
                                {quantity?.unit}
                            </AppText>
                        )}
                    </Row>
                    <AppText variant="caption" color="secondaryText">
                        {label}
                    </AppText>
                </Column>
            ))}
        </Row>
    );
}
