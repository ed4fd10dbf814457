import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { runExpo } from './expoCli';
import { exportPhoneBundles, listBundledPackages, PHONE_SYSTEMS, readBundle } from './phoneBundles';

const HERMES_MAGIC = 'c61fbc03c103191f';
const EXPECTED_ANDROID_PERMISSIONS = [
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
].map((name) => `android.permission.${name}`);

interface ManifestElement {
    $: Record<string, string>;
}

function checkBundles(): void {
    for (const system of PHONE_SYSTEMS) {
        const { bytecode, sources } = readBundle(system);
        assert.equal(
            bytecode.toString('hex', 0, 8),
            HERMES_MAGIC,
            `The ${system} bundle is not Hermes bytecode`,
        );
        assert.ok(
            sources.includes('/src/platform/map/NativeMapView.tsx'),
            `The ${system} bundle lacks the screens`,
        );
        assert.deepEqual(
            sources.filter((path) => /^\/(dev|test)\/|^\/src\/.*\.test\./.test(path)),
            [],
        );
    }
}

/** Gradle merges these into the app's manifest, and the Expo config does not show them. */
function listLibraryPermissions(): string[] {
    return listBundledPackages()
        .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
        .filter((path) => existsSync(path))
        .flatMap((path) => [
            ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g),
        ])
        .map(([, name]) => name);
}

function checkAndroidManifest(manifest: Record<string, ManifestElement[]>): void {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of manifest['uses-permission']) {
        if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
        else permissions.add(attributes['android:name']);
    }
    assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
    assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
    assert.equal(manifest.application[0].$['android:supportsRtl'], 'true');
}

function checkIosConfig({
    infoPlist,
    entitlements,
}: Record<string, Record<string, unknown>>): void {
    assert.deepEqual(
        Object.keys(infoPlist)
            .filter((key) => key.endsWith('UsageDescription'))
            .sort(),
        ['NSLocationAlwaysAndWhenInUseUsageDescription', 'NSLocationWhenInUseUsageDescription'],
    );
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio', 'location']);
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
    });
    assert.deepEqual(
        Object.keys(infoPlist).filter((key) => key.includes('RTL')),
        [],
    );
    assert.deepEqual(Object.keys(entitlements), [
        'com.apple.developer.usernotifications.time-sensitive',
    ]);
}

exportPhoneBundles();
checkBundles();
const { android, ios } = JSON.parse(runExpo('config', '--type', 'introspect', '--json'))._internal
    .modResults;
checkAndroidManifest(android.manifest.manifest);
checkIosConfig(ios);
console.log('Both phone bundles, the Android manifest and the Info.plist are as expected.');
