// Hermes has no Intl.PluralRules, and i18next then falls back to English plurals without warning.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../model/settings';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import pl from './locales/pl.json';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export function createI18n(language: Language): i18n {
    const instance = createInstance();
    void instance.init({
        lng: language,
        fallbackLng: 'en',
        initAsync: false,
        // The output goes to native text views, never to HTML.
        interpolation: { escapeValue: false },
        resources: {
            ar: { translation: ar },
            de: { translation: de },
            en: { translation: en },
            es: { translation: es },
            fr: { translation: fr },
            pl: { translation: pl },
        },
    });
    return instance;
}
