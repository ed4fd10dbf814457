import { CAIRN_STONES, CAIRN_TOP_STONE } from '../../src/theme/cairn';
import { BRAND_COLORS } from '../../src/theme/colors';
import { renderSvg, writeAsset } from './assetFiles';

function createElement(tag: string, attributes: object): string {
    const pairs = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
    return `<${tag} ${pairs.join(' ')}/>`;
}

function drawCairn(topStoneColor: string): string {
    const stones = CAIRN_STONES.map((stone) =>
        createElement('rect', { ...stone, fill: BRAND_COLORS.white }),
    );
    return stones.join('') + createElement('circle', { ...CAIRN_TOP_STONE, fill: topStoneColor });
}

export function writeAppIcons(): void {
    const cairn = drawCairn(BRAND_COLORS.mint);
    const background = createElement('rect', {
        x: -35,
        y: -35,
        width: 170,
        height: 170,
        fill: BRAND_COLORS.petrol,
    });
    writeAsset('images/icon.png', renderSvg(background + cairn, '-35 -35 170 170', 1024).asPng());
    // Android masks an adaptive icon to the central 61 % of its width.
    writeAsset('images/adaptive-icon.png', renderSvg(cairn, '-62 -58 224 224', 1024).asPng());
    writeAsset(
        'images/notification-icon.png',
        renderSvg(drawCairn(BRAND_COLORS.white), '-6 -6 112 112', 96).asPng(),
    );
}
