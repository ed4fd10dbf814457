import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { isolateLeftToRight } from '../../i18n/isolateLeftToRight';
import { AppText } from '../AppText/AppText';
import { Card } from '../Layout/Layout';
import { ListRow } from '../ListRow/ListRow';
import { Page } from '../Page/Page';
import { Spinner } from '../ProgressBar/Spinner';
import { styles } from './style';

async function loadLicences() {
    const { default: groups } = await import('../../../assets/licences.json');
    return groups
        .flatMap(({ packages, ...licence }) => packages.map((name) => ({ name, ...licence })))
        .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));
}

export function LicencesScreen() {
    const { t } = useTranslation();
    const licences = useAsyncValue(loadLicences);
    const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
    return (
        <Page isStacked title={t('about.licences')}>
            <Card gap="xs">
                {licences?.map(({ name, licence, text }, index) => (
                    <Fragment key={index}>
                        <ListRow
                            title={isolateLeftToRight(name)}
                            subtitle={licence}
                            trailingIcon={index === expandedIndex ? 'chevron-up' : 'chevron-down'}
                            onPress={() => setExpandedIndex(index === expandedIndex ? null : index)}
                        />
                        {index === expandedIndex && (
                            <AppText
                                variant="caption"
                                color="secondaryText"
                                style={styles.licenceText}
                            >
                                {text}
                            </AppText>
                        )}
                    </Fragment>
                )) ?? <Spinner />}
            </Card>
        </Page>
    );
}
