import { useRunAction } from '../../providers/runtime';
import { SPACING } from '../../theme/metrics';
import { IconText } from '../Icon/IconText';
import { Touchable } from '../Touchable/Touchable';

export function CreditLink({ text, url }: { text: string; url: string }) {
    const runAction = useRunAction();
    return (
        <Touchable
            role="link"
            hitSlop={SPACING.lg}
            onPress={() => runAction(({ links }) => links.openUrl(url))}
        >
            <IconText variant="caption" icon="open-in-new" text={text} />
        </Touchable>
    );
}
