import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures';

const ANIMATION_MS = 500;

/** Saves build/screens/<project>/<name>.png and checks the screen with axe. */
export async function captureScreen(app, name) {
    await app.page.waitForTimeout(ANIMATION_MS);
    if (await app.map.container.isVisible()) await app.map.waitUntilIdle();
    await app.page.screenshot({
        path: `build/screens/${test.info().project.name}/${name}.png`,
        style: '.handle, .vibration { visibility: hidden }',
    });

    const { violations } = await new AxeBuilder({ page: app.page })
        .include('.app')
        .setLegacyMode()
        .analyze();
    const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`);
    expect.soft(seriousViolations).toEqual([]);
}
