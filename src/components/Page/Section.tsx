import type { ReactNode } from 'react';
import { AppText } from '../AppText/AppText';
import { Card } from '../Layout/Layout';

export function Section({ title, children }: { title: string; children: ReactNode }) {
    return (
        <Card gap="sm">
            <AppText role="heading" variant="subheading">
                {title}
            </AppText>
            {children}
        </Card>
    );
}
