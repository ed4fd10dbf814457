import { toAsciiDigits } from '../../geo/numbers';
import type { LatLon } from '../../geo/sphere';
import type { Language } from '../../model/settings';

export type CoordinateProblem =
    'unreadable' | 'ambiguous' | 'latitudeRange' | 'longitudeRange' | 'minutesRange';

const HEMISPHERE_WORDS: [RegExp, string][] = [
    [/^(n|north|nord|norte|شمال\S*)$/, 'N'],
    [/^(s|south|süd|sud|sur|جنوب\S*)$/, 'S'],
    [/^(e|east|ost|est|este|شرق\S*)$/, 'E'],
    [/^(w|west|ouest|oeste|غرب\S*)$/, 'W'],
];
/** "O" abbreviates east in German but west in French and Spanish. */
const LETTER_O_HEMISPHERES: Partial<Record<Language, string>> = { de: 'E', fr: 'W', es: 'W' };
const UNIT_MARKS = ['°', "'", '"'];
const TOKEN = /[-+]?(?:\d+(?:\.\d+)?|\.\d+)[°'"]?|[a-zü\u0620-\u0652]+|\S/g;

/** Parses a latitude and a longitude in decimal degrees or degrees, minutes and seconds. */
export function parseCoordinates(input: string, language: Language): LatLon | CoordinateProblem {
    const text = replaceLetterMarks(normalizeInput(input));
    // "45,14" and "45,5,14" do not say which comma is a decimal separator.
    if (/^-?\d+,\d+(,\d+)?$/.test(text)) return 'ambiguous';
    // In "46.5 - 8.2" and "46.5-8.2" the dash may be a separator or a sign.
    if (/[\d°'"](-|\s+-\s)/.test(text)) return 'ambiguous';
    const decimalText = text.includes('.') ? text : text.replace(/(\d+),(\d+)/g, '$1.$2');
    const labelPattern = /\b(latitude|longitude|long|lat|lon|lng)\b\.?/g;
    const unlabelledText = decimalText.replace(labelPattern, ' ').replace(/-\s+/g, '-');
    const tokens = (unlabelledText.match(TOKEN) ?? []).map((token) =>
        token === 'o'
            ? (LETTER_O_HEMISPHERES[language] ?? token)
            : (HEMISPHERE_WORDS.find(([pattern]) => pattern.test(token))?.[1] ?? token),
    );
    if (tokens.includes('o')) return 'ambiguous';
    if (!tokens.every((token) => isNumber(token) || isHemisphere(token) || token === ','))
        return 'unreadable';
    if (tokens.filter(isNumber).length < 2) return 'unreadable';

    const splitIndex = findSplitIndex(tokens);
    if (splitIndex === null) return 'ambiguous';
    const groups = [tokens.slice(0, splitIndex), tokens.slice(splitIndex)];
    const [firstCount, secondCount] = groups.map((group) => group.filter(isNumber).length);
    if (firstCount !== secondCount && !text.includes('°')) return 'ambiguous';
    const isLongitudeFirst =
        /^l(on|ng)/.test(text) || hasAny(groups[0], 'EW') || hasAny(groups[1], 'NS');
    const [latTokens, lonTokens] = isLongitudeFirst ? groups.reverse() : groups;
    if (hasAny(latTokens, 'EW') || hasAny(lonTokens, 'NS')) return 'ambiguous';

    const [lat, lon] = [parseAngle(latTokens), parseAngle(lonTokens)];
    if (typeof lat === 'string') return lat;
    if (typeof lon === 'string') return lon;
    if (Math.abs(lat) > 90) return 'latitudeRange';
    return Math.abs(lon) > 180 ? 'longitudeRange' : { lat, lon };
}

function normalizeInput(input: string): string {
    return toAsciiDigits(
        input
            .replace(/[º˚]/g, '°')
            .replace(/[‘’′´`]/g, "'")
            .replace(/''|[“”„″]/g, '"')
            .normalize('NFKC'),
    )
        .toLowerCase()
        .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069\u061C\uFEFF]/g, '')
        .replace(/[()[\]:=]/g, ' ')
        .replace(/[−–—]/g, '-')
        .replace(/٫/g, '.')
        .replace(/[،؛;/]/g, ', ')

        .replace(/(\d)\s+([°'"])/g, '$1$2')
        .replace(/([°'"])(\.\d+)/g, '$2$1')
        .replace(/[\s.,]+$/, '')
        .trim();
}

/** In "33d51m30s" the "s" means seconds if both angles have it, and otherwise south. */
function replaceLetterMarks(text: string): string {
    const markedText = text.replace(/(\d)\s*d\s*([\d.]+)\s*m/g, "$1°$2'");
    const secondsPattern = /('\s*[\d.]+)\s*s/g;
    const hasSecondsLetters = markedText !== text && markedText.match(secondsPattern)?.length === 2;
    return hasSecondsLetters ? markedText.replace(secondsPattern, '$1"') : markedText;
}

function isNumber(token: string): boolean {
    return /\d/.test(token);
}

function isHemisphere(token: string): boolean {
    return /^[NSEW]$/.test(token);
}

function hasAny(tokens: string[], hemispheres: string): boolean {
    return tokens.some((token) => isHemisphere(token) && hemispheres.includes(token));
}

/** Finds the first token of the second angle, from the most to the least explicit hint. */
function findSplitIndex(tokens: string[]): number | null {
    const findIndices = (matches: (token: string) => boolean) =>
        tokens.flatMap((token, index) => (matches(token) ? [index] : []));
    const hemispheres = findIndices(isHemisphere);
    if (hemispheres.length === 2) return hemispheres[0] === 0 ? hemispheres[1] : hemispheres[0] + 1;
    const commas = findIndices((token) => token === ',');
    if (commas.length === 1) return commas[0];
    const degrees = findIndices((token) => token.endsWith('°'));
    // With a single hemisphere letter, "45 30 N" is more likely one angle than two.
    if (hemispheres.length > 0) return null;
    const numbers = findIndices(isNumber);
    return degrees.length === 2 ? degrees[1] : (numbers[numbers.length / 2] ?? null);
}

function parseAngle(tokens: string[]): number | CoordinateProblem {
    const parts = tokens.filter(isNumber);
    const isWellFormed = parts.every((part, index) => {
        const hasWrongMark = UNIT_MARKS.some(
            (mark, markIndex) => markIndex !== index && part.endsWith(mark),
        );
        const hasEarlyFraction = part.includes('.') && index < parts.length - 1;
        const hasLateSign = /^[-+]/.test(part) && index > 0;
        return !hasWrongMark && !hasEarlyFraction && !hasLateSign;
    });
    if (parts.length === 0 || parts.length > 3 || !isWellFormed) return 'unreadable';

    const hasMinus = parts[0].startsWith('-');
    if (tokens.filter(isHemisphere).length + Number(hasMinus) > 1) return 'ambiguous';
    if (/\d.*[NSEW].*\d/.test(tokens.join(''))) return 'ambiguous';
    const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(parseFloat(part)));
    if (minutes >= 60 || seconds >= 60) return 'minutesRange';
    return (hasMinus || hasAny(tokens, 'SW') ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}
