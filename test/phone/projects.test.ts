import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { XML } from 'expo/config-plugins';
import { languages } from '@/locales/languages';
import { expo, linkedPackages, root, scratchFolder } from './expo-tools';

const ANDROID_PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    // Adding photos, on Android 10 and older.
    'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryAddUsageDescription'];

const project = scratchFolder();
for (const path of ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins']) {
    cpSync(join(root, path), join(project, path), { recursive: true });
}
symlinkSync(join(root, 'node_modules'), join(project, 'node_modules'), 'junction');
expo(['prebuild', '--no-install'], project);

const readText = (path) => readFileSync(join(project, path), 'utf8');
const readAndroidXml = (path) => XML.parseXMLAsync(readText(`android/app/src/main/${path}`));

test('Android: backup and device transfer are forbidden', async () => {
    const { manifest } = await readAndroidXml('AndroidManifest.xml');
    const application = manifest.application[0].$;
    assert.equal(application['android:allowBackup'], 'false');

    const rulesFile = `res/${application['android:dataExtractionRules'].slice(1)}.xml`;
    const rules = (await readAndroidXml(rulesFile))['data-extraction-rules'];
    for (const route of ['cloud-backup', 'device-transfer']) {
        assert.deepEqual(Object.keys(rules[route][0]), ['exclude']);
        assert.deepEqual(
            rules[route][0].exclude.map(({ $ }) => `${$.domain} ${$.path}`),
            ['root .', 'file .', 'database .', 'sharedpref .', 'external .']
        );
    }
});

test('Android: the app and its linked libraries ask for the allowed permissions only', async () => {
    const manifests = [
        await readAndroidXml('AndroidManifest.xml'),
        ...(await Promise.all([...linkedPackages('android')].flatMap(releaseManifestsOf))),
    ];
    const requests = manifests.flatMap(({ manifest }) =>
        Object.entries(manifest)
            .filter(([tag]) => tag.startsWith('uses-permission'))
            .flatMap(([, elements]) => elements.map(({ $ }) => $))
    );
    const asked = new Set(requests.map((request) => request['android:name']));
    for (const request of requests) {
        if (request['tools:node'] === 'remove') asked.delete(request['android:name']);
    }
    assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);
});

test('iOS: a release asks for the camera and for adding photos only', () => {
    const asked = readText('ios/Cubbyroll/Info.plist').match(/\w+UsageDescription/g);
    // The development client's key, which a build phase takes out of releases.
    assert.deepEqual(
        asked.filter((key) => key !== 'NSLocalNetworkUsageDescription').sort(),
        IOS_PERMISSIONS
    );
    assert.match(
        readText('ios/Cubbyroll.xcodeproj/project.pbxproj'),
        /Strip Local Network Keys for Release/
    );
});

test('iOS: the Files app cannot see the document folder', () => {
    assert.doesNotMatch(
        readText('ios/Cubbyroll/Info.plist'),
        /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/
    );
});

test('iOS: each permission has its own text in each language', () => {
    for (const key of IOS_PERMISSIONS) {
        const texts = Object.keys(languages).map(
            (language) =>
                readText(`ios/Cubbyroll/Supporting/${language}.lproj/InfoPlist.strings`).match(
                    `${key} = "(.+)";`
                )[1]
        );
        assert.equal(new Set(texts).size, texts.length);
    }
});

test("the barcode scanner, which would bring Google's ML Kit, is left out", () => {
    assert.match(readText('android/gradle.properties'), /barcode-scanner-enabled=false/);
    assert.match(readText('ios/Podfile.properties.json'), /barcode-scanner-enabled": "false"/);
});

function releaseManifestsOf(name) {
    const folder = join(root, 'node_modules', name, 'android/src');
    assert.ok(existsSync(folder), `${name} keeps its Android sources elsewhere`);
    return readdirSync(folder, { recursive: true })
        .filter((path) => /^(main|release).AndroidManifest\w*\.xml$/.test(path))
        .map((path) => XML.parseXMLAsync(readFileSync(join(folder, path), 'utf8')));
}
