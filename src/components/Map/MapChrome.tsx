import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../Layout/Layout';
import { StatusBarScrim } from './StatusBarScrim';
import { styles } from './style';

/** Lays controls out over a full-screen map. Touches between them reach the map. */
export function MapChrome({ bottomInset, children }: { bottomInset: number; children: ReactNode }) {
    const insets = useSafeAreaInsets();
    return (
        <>
            <StatusBarScrim />
            <View style={[styles.chrome, { marginTop: insets.top, marginBottom: bottomInset }]}>
                {children}
            </View>
        </>
    );
}

export function ChromeRow({
    align,
    fill,
    ...viewProps
}: ViewProps & { align: 'top' | 'bottom'; fill?: boolean }) {
    return (
        <View
            {...viewProps}
            style={[
                styles.chromeRow,
                align === 'bottom' && styles.bottomAligned,
                fill && styles.chromeFill,
            ]}
        />
    );
}

export function ChromeColumn(viewProps: ViewProps) {
    return <View {...viewProps} style={styles.chromeColumn} />;
}

export function FloatingCard({ style, ...viewProps }: ViewProps) {
    return <Card {...viewProps} gap="sm" style={[styles.floatingCard, style]} />;
}
