import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Landscape } from '../Artwork/Landscape';
import { Column } from '../Layout/Layout';
import { useStyles } from './style';

interface Props {
    title: string;
    body: string;
    /** The action buttons. */
    children?: ReactNode;
}

export function EmptyState({ title, body, children }: Props) {
    const styles = useStyles();
    return (
        <View style={styles.card}>
            <View style={styles.artwork}>
                <Landscape isCompact />
            </View>
            <Column gap="sm" style={styles.content}>
                <AppText variant="heading" centered>
                    {title}
                </AppText>
                <AppText color="secondaryText" centered style={styles.body}>
                    {body}
                </AppText>
                {children}
            </Column>
        </View>
    );
}
