import { useDeferredValue, useMemo, useState } from 'react';
import { toSearchText } from '../model/text';

/** Filters `items` by name and note. */
export function useSearch<Item extends { name: string; note?: string }>(items: Item[]) {
    const [query, setQuery] = useState('');
    const searchText = toSearchText(useDeferredValue(query));
    const isSearching = searchText !== '';
    const itemTexts = useMemo(
        () =>
            isSearching
                ? items.map(({ name, note = '' }) => toSearchText(`${name}\n${note}`))
                : null,
        [items, isSearching],
    );
    const results = useMemo(
        () =>
            itemTexts
                ? items.filter((_item, index) => itemTexts[index].includes(searchText))
                : items,
        [items, itemTexts, searchText],
    );
    return { query, setQuery, results };
}
