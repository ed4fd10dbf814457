import type { ReactNode } from 'react';
import { Card } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './style';

interface Props {
    onPress(): void;
    /** A second control beside the main target. */
    accessory: ReactNode;
    children: ReactNode;
}

export function RecordCard({ onPress, accessory, children }: Props) {
    return (
        <Card style={styles.recordCard}>
            <Touchable onPress={onPress} style={styles.recordContent}>
                {children}
            </Touchable>
            {accessory}
        </Card>
    );
}
