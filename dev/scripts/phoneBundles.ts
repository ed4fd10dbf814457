import { readFileSync } from 'node:fs';
import { runExpo } from './expoCli';

export const PHONE_SYSTEMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = 'build/native';

export function exportPhoneBundles(): void {
    runExpo(
        'export',
        ...PHONE_SYSTEMS.flatMap((system) => ['--platform', system]),
        '--source-maps',
        '--output-dir',
        OUTPUT_DIRECTORY,
    );
}

/** `sources` are paths from the project root, with a leading slash. */
export function readBundle(system: string): { bytecode: Buffer; sources: string[] } {
    const metadata = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
    const path = `${OUTPUT_DIRECTORY}/${metadata.fileMetadata[system].bundle}`;
    return {
        bytecode: readFileSync(path),
        sources: JSON.parse(readFileSync(`${path}.map`, 'utf8')).sources,
    };
}

/** The directories of the packages that have code in a phone bundle. */
export function listBundledPackages(): string[] {
    const directories = PHONE_SYSTEMS.flatMap((system) => readBundle(system).sources).flatMap(
        (path) => /^\/((?:.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+)\//.exec(path)?.[1] ?? [],
    );
    return [...new Set(directories)].sort();
}
