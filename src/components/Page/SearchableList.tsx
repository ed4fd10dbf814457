import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { AppText } from '../AppText/AppText';
import { SearchField } from '../Form/SearchField';
import { Card, Column, Row } from '../Layout/Layout';
import { PageFrame } from './Page';
import { useStyles } from './style';

interface Props<Item> {
    title: string;
    searchLabel: string;
    actions: ReactNode;
    items: Item[];
    renderItem(item: Item): ReactElement;
}

export function SearchableList<Item extends { id: string; name: string }>({
    title,
    searchLabel,
    actions,
    items,
    renderItem,
}: Props<Item>) {
    const { t } = useTranslation();
    const styles = useStyles();
    const { query, setQuery, results } = useSearch(items);
    return (
        <PageFrame>
            <FlatList
                data={results}
                renderItem={({ item }) => renderItem(item)}
                windowSize={7}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    <Column gap="md">
                        <AppText variant="title" style={styles.title}>
                            {title}
                        </AppText>
                        <Row wrap>{actions}</Row>
                        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
                    </Column>
                }
                ListEmptyComponent={
                    <Card>
                        <AppText color="secondaryText" centered>
                            {t('common.noResults')}
                        </AppText>
                    </Card>
                }
            />
        </PageFrame>
    );
}
