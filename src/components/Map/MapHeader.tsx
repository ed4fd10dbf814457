import { AppText } from '../AppText/AppText';
import { Row } from '../Layout/Layout';
import { BackButton } from '../Page/Page';
import { FloatingCard } from './MapChrome';
import { styles } from './style';

export function MapHeader({ title, subtitle }: { title: string; subtitle: string }) {
    return (
        <Row style={styles.header}>
            <BackButton />
            <FloatingCard style={styles.headerCard}>
                <AppText role="heading" variant="label">
                    {title}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                    {subtitle}
                </AppText>
            </FloatingCard>
        </Row>
    );
}
