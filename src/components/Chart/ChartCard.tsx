import type { ReactNode } from 'react';
import { AppText } from '../AppText/AppText';
import { Card, Row } from '../Layout/Layout';

interface Props {
    title: string;
    /** The values at the chart's marker. */
    readings: string[];
    children: ReactNode;
}

export function ChartCard({ title, readings, children }: Props) {
    return (
        <Card gap="sm">
            <Row wrap spread>
                <AppText role="heading" variant="subheading">
                    {title}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                    {readings.join(' · ')}
                </AppText>
            </Row>
            {children}
        </Card>
    );
}
