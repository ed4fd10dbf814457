/** Control characters, noncharacters and unpaired surrogates: XML 1.0 cannot hold them. */
const ILLEGAL_XML_CHARACTERS = /[^\t\n\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Applied to names and notes before they are stored, so that they survive a GPX round trip. */
export function normalizeText(text: string): string {
    return text.replace(/\r\n?/g, '\n').replace(ILLEGAL_XML_CHARACTERS, '').trim();
}

/** Ignores case, Latin accents and Arabic vowel marks, so "zbevnica" finds "Žbevnica". */
export function toSearchText(text: string): string {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036F\u064B-\u065F]/g, '')
        .replace(/ł/g, 'l')
        .replace(/ß/g, 'ss')
        .trim();
}
