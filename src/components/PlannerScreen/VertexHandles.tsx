import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { LatLon } from '../../geo/sphere';
import type { ScreenPoint, Viewport } from '../../geo/viewport';
import type { VertexEdit } from '../../services/planner/vertexEditor';
import { TOUCH_SIZE } from '../../theme/metrics';
import { Icon } from '../Icon/Icon';
import { LeftToRight } from '../Layout/Layout';
import { styles } from './style';

interface CommonProps {
    viewport: Viewport;
    onEdit(edit: VertexEdit): void;
}

const MIN_DRAG_DISTANCE = 6;
/** On a shorter leg the midpoint would lie under the handles of its ends. */
const MIN_LEG_LENGTH = 1.5 * TOUCH_SIZE;

function getHandleStyle({ x, y }: ScreenPoint) {
    return [
        styles.handle,
        { transform: [{ translateX: x - TOUCH_SIZE / 2 }, { translateY: y - TOUCH_SIZE / 2 }] },
    ];
}

// The handles are memoized, so that a drag renders three of them however many there are.
const VertexHandle = memo(function VertexHandle({
    viewport,
    onEdit,
    index,
    vertex,
}: CommonProps & { index: number; vertex: LatLon }) {
    const { t } = useTranslation();
    const [origin, setOrigin] = useState<(ScreenPoint & { vertex: LatLon }) | null>(null);
    const point = viewport.toScreenPoint(vertex);
    if (!viewport.containsPoint(point, TOUCH_SIZE)) return null;

    const deleteVertex = () => onEdit({ type: 'delete', index });
    // Absolute coordinates, because the handle itself moves under the finger.
    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(MIN_DRAG_DISTANCE)
        .onBegin(({ absoluteX, absoluteY }) => setOrigin({ vertex, x: absoluteX, y: absoluteY }))
        .onFinalize(() => setOrigin(null))
        .onStart(() => onEdit({ type: 'startDrag' }))
        .onUpdate(({ absoluteX, absoluteY }) => {
            if (!origin) return;
            const position = viewport.translatePosition(origin.vertex, {
                x: absoluteX - origin.x,
                y: absoluteY - origin.y,
            });
            onEdit({ type: 'move', index, position });
        });
    return (
        <GestureDetector
            gesture={Gesture.Race(drag, Gesture.LongPress().runOnJS(true).onStart(deleteVertex))}
        >
            <View
                accessible
                role="button"
                aria-label={t('planner.vertex', { number: index + 1 })}
                accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
                onAccessibilityAction={deleteVertex}
                style={getHandleStyle(point)}
            >
                <View style={styles.vertex}>
                    <Text allowFontScaling={false} style={styles.vertexNumber}>
                        {index + 1}
                    </Text>
                </View>
            </View>
        </GestureDetector>
    );
});

const MidpointHandle = memo(function MidpointHandle({
    viewport,
    onEdit,
    index,
    from,
    to,
}: CommonProps & { index: number; from: LatLon; to: LatLon }) {
    const { t } = useTranslation();
    const [start, end] = [viewport.toScreenPoint(from), viewport.toScreenPoint(to)];
    const point = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    if (
        Math.hypot(end.x - start.x, end.y - start.y) < MIN_LEG_LENGTH ||
        !viewport.containsPoint(point, 0)
    )
        return null;
    return (
        <Pressable
            role="button"
            aria-label={t('planner.insertAfter', { number: index + 1 })}
            onPress={() => onEdit({ type: 'insertMidpoint', index })}
            style={getHandleStyle(point)}
        >
            <View style={styles.midpoint}>
                <Icon name="plus" size={14} color="petrol" />
            </View>
        </Pressable>
    );
});

export function VertexHandles({ vertices, ...props }: CommonProps & { vertices: LatLon[] }) {
    return (
        <LeftToRight style={styles.handleLayer}>
            {vertices.slice(1).map((to, index) => (
                <MidpointHandle
                    key={index}
                    {...props}
                    index={index}
                    from={vertices[index]}
                    to={to}
                />
            ))}
            {vertices.map((vertex, index) => (
                <VertexHandle key={index} {...props} index={index} vertex={vertex} />
            ))}
        </LeftToRight>
    );
}
