import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Track } from '../../model/track';
import { useFormatter } from '../../providers/runtime';
import { AppText } from '../AppText/AppText';
import { IconText } from '../Icon/IconText';
import { Column, Row } from '../Layout/Layout';
import { formatTrackDuration } from './formatTrackDuration';
import { useStyles } from './style';

export function TrackOverview({ track }: { track: Track }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatter = useFormatter();
    const captionParts = [
        t(`tracks.kind.${track.kind}`),
        formatter.formatDate(track.createdAt, 'short'),
        !track.visible && t('tracks.hidden'),
    ];
    return (
        <Row gap="md">
            <View style={styles.thumbnail}>
                <Svg aria-hidden width="100%" height="100%" viewBox="-20 -20 140 140">
                    <Path
                        d={track.thumbnailPath}
                        fill="none"
                        stroke={track.colour}
                        strokeWidth={6}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
            <Column fill>
                <AppText variant="caption" color="secondaryText">
                    {captionParts.filter(Boolean).join(' · ')}
                </AppText>
                <AppText variant="subheading" numberOfLines={2}>
                    {track.name}
                </AppText>
                <Row wrap style={styles.figures}>
                    <AppText variant="small">
                        {formatter.formatDistance(track.distanceM).text}
                    </AppText>
                    {track.maxEleM !== null && (
                        <IconText
                            color="text"
                            icon="arrow-top-right"
                            text={formatter.formatLength(track.ascentM).text}
                        />
                    )}
                    <IconText
                        color="text"
                        icon="clock-outline"
                        text={formatTrackDuration(formatter, track).value}
                    />
                </Row>
            </Column>
        </Row>
    );
}
