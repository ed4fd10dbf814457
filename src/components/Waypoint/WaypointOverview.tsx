import { useTranslation } from 'react-i18next';
import { getWaypointTitle } from '../../i18n/getWaypointTitle';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { type Waypoint, WAYPOINT_COLOURS } from '../../model/waypoint';
import { useFormatter } from '../../providers/runtime';
import { AppText } from '../AppText/AppText';
import { Column, Row } from '../Layout/Layout';
import { SymbolBadge } from './SymbolBadge';

export function WaypointOverview({
    waypoint,
    titleVariant,
}: {
    waypoint: Waypoint;
    titleVariant: 'heading' | 'subheading';
}) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const details = [
        waypoint.eleM !== null && formatter.formatLength(waypoint.eleM).text,
        isolateLeftToRight(formatter.formatPosition(waypoint)),
    ];
    return (
        <Row gap="md">
            <SymbolBadge
                symbol={waypoint.symbol}
                background={WAYPOINT_COLOURS[waypoint.colour]}
                size={44}
            />
            <Column fill>
                <AppText variant={titleVariant} numberOfLines={2}>
                    {getWaypointTitle(waypoint, t)}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                    {details.filter(Boolean).join(' · ')}
                </AppText>
            </Column>
        </Row>
    );
}
