import { join } from 'node:path';
import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
    XML,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` no longer stops a copy to a new phone. These rules do. */
const forbidDeviceTransfer: ConfigPlugin = (config) => withRulesFile(withRulesAttribute(config));

const withRulesAttribute: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
        return mod;
    });

const withRulesFile: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
            await XML.writeXMLAsync({
                path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
                xml: {
                    'data-extraction-rules': {
                        'cloud-backup': everything,
                        'device-transfer': everything,
                    },
                },
            });
            return mod;
        },
    ]);

export default forbidDeviceTransfer;
