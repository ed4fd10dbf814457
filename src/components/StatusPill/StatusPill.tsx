import { View } from 'react-native';
import { useColors } from '../../theme/useColors';
import type { IconName } from '../Icon/Icon';
import { IconText } from '../Icon/IconText';
import { styles } from './style';

const TONES = {
    success: { background: 'background', foreground: 'success' },
    neutral: { background: 'background', foreground: 'text' },
    caution: { background: 'caution', foreground: 'black' },
    alarm: { background: 'alarm', foreground: 'white' },
} as const;

export interface StatusPillProps {
    tone: keyof typeof TONES;
    icon: IconName;
    text: string;
}

export function StatusPill({ tone, icon, text }: StatusPillProps) {
    const { background, foreground } = TONES[tone];
    return (
        <View style={[styles.pill, { backgroundColor: useColors()[background] }]}>
            <IconText variant="captionLabel" icon={icon} text={text} color={foreground} />
        </View>
    );
}
