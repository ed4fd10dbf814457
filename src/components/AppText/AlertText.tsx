import type { ComponentProps } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

/** Text that a screen reader speaks when it appears. */
export function AlertText(props: ComponentProps<typeof AppText> & { children: string }) {
    useAnnouncement(props.children);
    return <AppText role="alert" {...props} />;
}
