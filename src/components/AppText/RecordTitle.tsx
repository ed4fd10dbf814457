import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { AppText } from './AppText';

const MAX_LARGE_TITLE_LENGTH = 14;

/** A name from the user's data as a page title; a long one is set smaller. */
export function RecordTitle({ name }: { name: string }) {
    return (
        <AppText
            variant={
                useIsNarrowScreen() || name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'
            }
            numberOfLines={4}
        >
            {name}
        </AppText>
    );
}
