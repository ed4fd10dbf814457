import { StyleSheet } from 'react-native';
import { TEXT_VARIANTS } from '../../theme/typography';

export const styles = StyleSheet.create({
    ...TEXT_VARIANTS,
    // Text aligns with the layout, not with the script of a name that it happens to start with.
    leftToRight: { writingDirection: 'ltr', flexShrink: 1 },
    rightToLeft: { writingDirection: 'rtl', flexShrink: 1 },
    centered: { textAlign: 'center' },
    fill: { flex: 1 },
});
