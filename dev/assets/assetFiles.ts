import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Resvg } from '@resvg/resvg-js';

export function writeAsset(relativePath: string, content: Uint8Array | string): void {
    const path = join(__dirname, '../../assets', relativePath);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
}

export function renderSvg(content: string, viewBox: string, width: number) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
    return new Resvg(svg, {
        fitTo: { mode: 'width', value: width },
        font: { loadSystemFonts: false },
    }).render();
}
