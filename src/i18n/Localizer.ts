import type { i18n, TFunction } from 'i18next';
import type { Language, Settings } from '../model/settings';
import type { DeviceLocale } from '../ports/device';
import { createI18n } from './createI18n';
import { Formatter } from './Formatter';

type LocaleSettings = Pick<Settings, 'language' | 'units'>;

/** The current translator and formatter, usable with no screen mounted. */
export class Localizer {
    readonly i18n: i18n;
    readonly t: TFunction;
    formatter: Formatter;

    constructor(
        private readonly deviceLocale: DeviceLocale,
        settings: LocaleSettings,
    ) {
        this.i18n = createI18n(settings.language);
        this.t = this.i18n.t;
        this.formatter = this.createFormatter(settings);
    }

    applySettings(settings: LocaleSettings): void {
        if (this.i18n.language !== settings.language)
            void this.i18n.changeLanguage(settings.language);
        this.formatter = this.createFormatter(settings);
    }

    /** The phone's regional conventions apply only while the app is in the phone's language. */
    createFormatter({ language, units }: LocaleSettings): Formatter {
        const deviceTag = this.deviceLocale.languageTags.find(
            (tag) => tag.split('-')[0] === language,
        );
        return new Formatter(this.t, {
            locale: getFormattingLocale(language, deviceTag),
            units,
            uses24HourClock: deviceTag ? this.deviceLocale.uses24HourClock : true,
        });
    }
}

function getFormattingLocale(language: Language, deviceTag: string | undefined): string {
    // Western digits match those printed on the maps and used in coordinates.
    if (language === 'ar') return 'ar-u-ca-gregory-nu-latn';
    return deviceTag ?? (language === 'en' ? 'en-GB' : language);
}
