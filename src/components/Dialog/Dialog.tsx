import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from '../AppText/AppText';
import { Card } from '../Layout/Layout';
import { styles } from './style';

interface Props {
    title: string;
    onCancel(): void;
    children: ReactNode;
}

/** An overlay and not a native modal, which on iOS would block the share sheet that follows it. */
export function Dialog({ title, onCancel, children }: Props) {
    useBackButton(onCancel);
    return (
        <View
            role="alertdialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={title}
            style={styles.overlay}
        >
            <BlurView intensity={15} tint="dark" style={styles.blur} />
            <Card style={styles.card}>
                <AppText variant="heading" numberOfLines={4}>
                    {title}
                </AppText>
                {children}
            </Card>
        </View>
    );
}
