test('plurals are right on an engine without Intl.PluralRules', async () => {
    delete Intl.PluralRules;
    const { createI18n } = await import('./createI18n');
    const translateDays = (language, counts) =>
        counts.map((count) => createI18n(language).t('common.days', { count }));
    const translateTiles = (count) =>
        createI18n('pl').t('regions.tileCount', { count, number: count });
    expect([2, 5, 22].map(translateTiles)).toEqual(['2 kafelki', '5 kafelków', '22 kafelki']);
    expect(translateDays('ar', [1, 2, 3, 11])).toEqual(['يوم واحد', 'يومين', '3 أيام', '11 يومًا']);
});
