import Constants from 'expo-constants';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { AnalyticsSection } from '../components/analytics-section';
import { StorageSection } from '../components/storage-section';

export function SettingsScreen() {
    const { t } = useI18n();
    const { bottom } = useSafeAreaInsets();
    return (
        <Screen>
            <ScreenHeader title={t('settings.title')} />
            <ScrollView contentContainerClassName="grow gap-6 px-4 pb-4">
                <StorageSection />
                <AnalyticsSection />
                <Text
                    variant="footnote"
                    tone="muted"
                    className="mt-auto text-center"
                    style={{ marginBottom: bottom }}
                >
                    {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
                </Text>
            </ScrollView>
        </Screen>
    );
}
