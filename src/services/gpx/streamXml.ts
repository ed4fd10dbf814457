import { decodeXML } from 'entities';
import { type MatcherView, XMLParser } from 'fast-xml-parser';
import type { LongTask } from '../LongTask';
import { GpxError } from './GpxError';
import { WellFormednessChecker } from './WellFormednessChecker';

/** `path` holds the lowercase local names from the root down to the element. It is reused. */
export interface XmlHandler {
    handleElement(path: string[], attributes: Record<string, string> | undefined): void;
    handleText(path: string[], text: string): void;
}

const CHUNK_LENGTH = 100_000;
const MAX_DEPTH = 32;
/** Appended to a chunk, so that the parser reports which elements are open at its end. */
const BOUNDARY_TAG = 'tarnway-chunk-boundary';

/**
 * Feeds `xml` to the synchronous parser in chunks and yields between them. Each chunk becomes a
 * document of its own by reopening the elements that were open where it starts.
 */
export async function streamXml(
    xml: string,
    handler: XmlHandler,
    task: LongTask,
    chunkLength = CHUNK_LENGTH,
): Promise<void> {
    const parseChunk = createChunkParser(handler);
    const checker = new WellFormednessChecker();
    const rootStart = findStartTag(xml, 0, 0);
    let openTags: string[] = [];
    let start = 0;
    while (start < xml.length) {
        await task.reportProgress(start / xml.length);
        const end = findStartTag(xml, Math.max(start, rootStart), chunkLength);
        const chunk = openTags.map((tag) => `<${tag}>`).join('') + xml.slice(start, end);
        const tagsAtEnd = parseChunk(chunk, openTags.length);
        openTags = end < xml.length && tagsAtEnd ? tagsAtEnd : [];
        const closingTags = openTags
            .map((tag) => `</${tag}>`)
            .reverse()
            .join('');
        const errorLine = checker.findErrorLine(chunk + closingTags);
        if (errorLine !== null || !tagsAtEnd) {
            const firstLine = xml.slice(0, start).split('\n').length;
            throw new GpxError({ reason: 'malformed', line: firstLine + (errorLine ?? 1) - 1 });
        }
        start = end;
    }
}

/** The returned function gives the tags open at the end of the chunk, or null on a syntax error. */
function createChunkParser(handler: XmlHandler) {
    const localNames = new Map<string, string>();
    const tags: string[] = [];
    const path: string[] = [];
    let reopenedCount = 0;
    let tagsAtEnd: string[] | null = null;

    const getLocalName = (tag: string) => {
        const localName = tag.slice(tag.indexOf(':') + 1).toLowerCase();
        localNames.set(tag, localName);
        return localName;
    };
    const ignoreCall = () => undefined;
    const parser = new XMLParser({
        ignoreAttributes: false,
        attributeNamePrefix: '',
        ignorePiTags: true,
        preserveOrder: true,
        jPath: false,
        parseTagValue: false,
        // Trimming would join the words on both sides of a CDATA section or an inline element.
        trimValues: false,
        attributeValueProcessor: ignoreCall,
        // Only predefined and numeric entities are decoded; a document cannot define its own.
        entityDecoder: {
            decode: (text) => (text.includes('&') ? decodeXML(text) : text),
            addInputEntities: (entities) => {
                if (Object.keys(entities).length > 0) throw new GpxError({ reason: 'unsafe' });
            },
            setExternalEntities: ignoreCall,
            setXmlVersion: ignoreCall,
            reset: ignoreCall,
        },
        updateTag(tag, matcher, attributes) {
            const depth = (matcher as MatcherView).getDepth();
            if (depth > MAX_DEPTH) throw new GpxError({ reason: 'unsafe' });
            tags[depth - 1] = tag;
            path[depth - 1] = localNames.get(tag) ?? getLocalName(tag);
            path.length = depth;
            if (tag === BOUNDARY_TAG) tagsAtEnd = tags.slice(0, depth - 1);
            else if (reopenedCount > 0) reopenedCount--;
            else handler.handleElement(path, attributes);
            // No tree is built.
            return false;
        },
        tagValueProcessor(_tag, text, matcher) {
            path.length = (matcher as MatcherView).getDepth();
            handler.handleText(path, text);
            return undefined;
        },
    });

    return (chunk: string, reopenedTagCount: number): string[] | null => {
        reopenedCount = reopenedTagCount;
        tagsAtEnd = null;
        try {
            parser.parse(`${chunk}<${BOUNDARY_TAG}/>`);
        } catch (error) {
            if (error instanceof GpxError) throw error;
            return null;
        }
        return tagsAtEnd;
    };
}

/** The first start tag after `start + minLength` that is outside comments and CDATA. */
function findStartTag(xml: string, start: number, minLength: number): number {
    const startTag = /<[A-Za-z]/g;
    let scanStart = start;
    startTag.lastIndex = start + minLength;
    for (;;) {
        const end = startTag.exec(xml)?.index ?? xml.length;
        const sectionOffset = xml.slice(scanStart, end).indexOf('<!');
        if (sectionOffset === -1 || end === xml.length) return end;
        const sectionStart = scanStart + sectionOffset;
        const terminator = { '-': '-->', '[': ']]>' }[xml[sectionStart + 2]] ?? '>';
        scanStart = xml.indexOf(terminator, sectionStart);
        if (scanStart === -1) return xml.length;
        startTag.lastIndex = Math.max(end, scanStart);
    }
}
