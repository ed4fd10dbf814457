import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapStyle } from '../../model/settings';
import { Card } from '../Layout/Layout';
import { MapStatusBar } from './MapStatusBar';
import { styles } from './style';

interface Props {
    bottomInset: number;
    /** Overrides the style from the settings. */
    mapStyle?: MapStyle;
    children: ReactNode;
}

/** Lays controls out over a full-screen map. Touches between them reach the map. */
export function MapChrome({ bottomInset, mapStyle, children }: Props) {
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.chrome, { marginTop: insets.top, marginBottom: bottomInset }]}>
            <MapStatusBar mapStyle={mapStyle} />
            {children}
        </View>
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
