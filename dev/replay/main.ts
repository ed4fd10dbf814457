import { readFile } from 'node:fs/promises';
import { playScenario } from './playScenario';

async function replayFiles(paths: string[]): Promise<void> {
    if (paths.length === 0) throw new Error('Usage: npm run replay -- SCENARIO.json...');
    for (const path of paths) {
        console.log(JSON.stringify(await playScenario(JSON.parse(await readFile(path, 'utf8')))));
    }
}

void replayFiles(process.argv.slice(2));
