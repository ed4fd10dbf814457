// Its successor, fast-xml-validator, needs Node's Buffer at import and cannot run on a phone.
import { XMLValidator } from 'fast-xml-parser';

/**
 * The parser accepts mismatched and unclosed tags, and the validator is nearly as slow as the
 * parser. The points of a track differ only in their digits, so each distinct form of a point is
 * validated once and then left out of the document.
 */
export class WellFormednessChecker {
    private readonly wellFormedPoints = new Set<string>();

    /** Returns null if `xml` is well-formed. */
    findErrorLine(xml: string): number | null {
        if (this.validateDocument(this.removeWellFormedPoints(xml)) === null) return null;
        return this.validateDocument(xml);
    }

    private removeWellFormedPoints(xml: string): string {
        const pointStart = /<(?:[A-Za-z]\w*:)?(?:trkpt|rtept)/.exec(xml)?.[0];
        if (!pointStart) return xml;
        const [head, ...fragments] = xml.split(pointStart);
        const remaining = fragments.filter(
            (fragment) => !this.isWellFormedPoint(pointStart + fragment),
        );
        return [head, ...remaining].join(pointStart);
    }

    private isWellFormedPoint(fragment: string): boolean {
        const form = fragment.replace(/([">]-?)\d[\d.:T+-]*/g, '$1');
        if (this.wellFormedPoints.has(form)) return true;
        if (this.validateDocument(form) !== null) return false;
        this.wellFormedPoints.add(form);
        return true;
    }

    private validateDocument(xml: string): number | null {
        const result = XMLValidator.validate(xml);
        return result === true ? null : result.err.line;
    }
}
