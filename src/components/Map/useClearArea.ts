import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Padding, Viewport } from '../../geo/viewport';

/** Measures the part of the map that no card covers. Attach `onLayout` to a child of MapChrome. */
export function useClearArea(viewport: Viewport | null) {
    const insets = useSafeAreaInsets();
    const [layout, setLayout] = useState<LayoutRectangle | null>(null);
    const mapHeight = viewport?.size.height;
    const padding = useMemo((): Padding | null => {
        if (!mapHeight || !layout?.width) return null;
        const top = insets.top + layout.y;
        return { top, bottom: mapHeight - top - layout.height, horizontal: layout.x };
    }, [insets.top, layout, mapHeight]);
    return {
        padding,
        height: layout?.height,
        onLayout: ({ nativeEvent }: LayoutChangeEvent) => setLayout(nativeEvent.layout),
    };
}
