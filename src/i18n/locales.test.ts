import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '../model/settings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Units, compass letters and words that a language shares with English. */
const SAME_AS_ENGLISH = {
    de: /^(Name|Offline|Orange|Relief|Symbol|Wind|Version .*|{{name}} in {{distance}})$/,
    fr: /^(Distance|Latitude, longitude|Menu|Notifications|Satellite|Relief|Note|Cairn|Danger|Restaurant|Orange|Version .*)$/,
    es: /^$/,
    pl: /^(Offline|Menu|Symbol|Parking)$/,
    ar: /^$/,
};
const LANGUAGE_NEUTRAL_KEY = /^(unit\.|compass\.point\.|common\.appName$|weather\.hourlyUvIndex$)/;

function flattenEntries(node, prefix = '') {
    return Object.entries(node).flatMap(([key, value]) =>
        typeof value === 'string'
            ? [[prefix + key, value]]
            : flattenEntries(value, `${prefix}${key}.`),
    );
}

const readTexts = (language) =>
    new Map(flattenEntries(JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'))));
const listPlaceholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort();
const englishTexts = readTexts('en');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
    const texts = readTexts(language);

    test('has exactly the English keys, with every plural form of the language', () => {
        const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
        const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
            PLURAL_SUFFIX.test(key)
                ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
                : key,
        );
        expect(new Set(texts.keys())).toEqual(new Set(expectedKeys));
    });

    test('uses the English placeholders', () => {
        const mismatches = [...texts].filter(
            ([key, text]) =>
                !PLURAL_SUFFIX.test(key) &&
                String(listPlaceholders(text)) !== String(listPlaceholders(englishTexts.get(key))),
        );
        expect(mismatches).toEqual([]);
    });

    test('leaves no text empty or untranslated', () => {
        const untranslated = [...texts].filter(
            ([key, text]) =>
                text === '' ||
                (text === englishTexts.get(key) &&
                    !LANGUAGE_NEUTRAL_KEY.test(key) &&
                    !SAME_AS_ENGLISH[language].test(text)),
        );
        expect(untranslated).toEqual([]);
    });
});

// Android takes the direction of a line from its first letter.
test('no Arabic text starts with a name, which may be in Latin letters', () => {
    expect([...readTexts('ar')].filter(([, text]) => /^{{\w*name}}/i.test(text))).toEqual([]);
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
    'the %s guide quotes only labels that the app shows',
    (language) => {
        const texts = readTexts(language);
        const labels = new Set(texts.values());
        const quotations = [...texts]
            // The permissions page also quotes the labels of the system's prompts.
            .filter(([key]) => /^guide\.topic\.(?!permissions\.step2)/.test(key))
            .flatMap(([, text]) => [...text.matchAll(/[«„]\s?(.+?)\s?[»“”]/g)])
            .map(([, quotation]) => quotation);
        expect(quotations.length).toBeGreaterThan(15);
        expect(quotations.filter((quotation) => !labels.has(quotation))).toEqual([]);
    },
);

// The type checker covers the other direction: a key in the source that is not defined.
test('every key is used in the source, literally or through a template', () => {
    const paths = readdirSync('src', { recursive: true }).filter((path) =>
        /(?<!\.test)\.tsx?$/.test(path),
    );
    const source = ['../app.config.ts', ...paths]
        .map((path) => readFileSync(`src/${path}`, 'utf8'))
        .join('\n');
    const templates = [...source.matchAll(/`([a-z][\w.]*\.)\$\{[^`]*\}([\w.]*)`/g)].map(
        ([, prefix, suffix]) => ({ prefix, suffix }),
    );
    const unusedKeys = [...englishTexts.keys()]
        .map((key) => key.replace(PLURAL_SUFFIX, ''))
        .filter((key) => !new RegExp(`[' ]${key}[',]`).test(source))
        .filter(
            (key) =>
                !templates.some(
                    ({ prefix, suffix }) => key.startsWith(prefix) && key.endsWith(suffix),
                ),
        );
    expect(unusedKeys).toEqual([]);
});
