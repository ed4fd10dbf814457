import { View, type ViewProps } from 'react-native';
import { gapStyles, LEFT_TO_RIGHT_STYLE, useStyles } from './style';

interface Props extends ViewProps {
    gap?: keyof typeof gapStyles;
    /** Takes the remaining space of the parent. */
    fill?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: Props) {
    const styles = useStyles();
    return <View {...viewProps} style={[gap && gapStyles[gap], fill && styles.fill, style]} />;
}

export function Row({
    wrap,
    spread,
    gap = 'sm',
    style,
    ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
    const styles = useStyles();
    return (
        <Column
            {...props}
            gap={gap}
            style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
        />
    );
}

export function Card({ gap = 'md', style, ...props }: Props) {
    return <Column {...props} gap={gap} style={[useStyles().card, style]} />;
}

export function Divider() {
    return <View style={useStyles().divider} />;
}

/** For maps, charts and the compass, which do not mirror in a right-to-left layout. */
export function LeftToRight({ style, ...viewProps }: ViewProps) {
    return <View {...viewProps} style={[LEFT_TO_RIGHT_STYLE, style]} />;
}
