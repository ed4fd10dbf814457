import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message`; `role="alert"` alone announces nothing on a phone. */
export function useAnnouncement(message: string | null): void {
    useEffect(() => {
        if (message !== null) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
