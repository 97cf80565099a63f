import ChartColumn from 'lucide-react-native/icons/chart-column';
import { Pressable, Switch, View } from 'react-native';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { updateSettings, useSettings } from '@/stores/settings';
import { useColors } from '@/theme/use-colors';
import { SettingsRow } from './settings-row';

export function AnalyticsSection() {
    const { t } = useI18n();
    const colors = useColors();
    const attempt = useSaveAttempt();
    const isEnabled = useSettings((settings) => settings.analyticsEnabled);
    const setEnabled = (analyticsEnabled: boolean) => {
        attempt(updateSettings({ analyticsEnabled }));
    };
    const title = t('settings.analytics.title');

    return (
        <View>
            {/* The system's switch is smaller than a thumb, so the whole row answers too. */}
            <Pressable accessible={false} tabIndex={-1} onPress={() => setEnabled(!isEnabled)}>
                <SettingsRow icon={ChartColumn} accent="orange" title={title}>
                    <Switch
                        aria-label={title}
                        value={isEnabled}
                        onValueChange={setEnabled}
                        trackColor={{ true: colors.action, false: colors.muted }}
                        thumbColor="white"
                    />
                </SettingsRow>
            </Pressable>
            <Text variant="footnote" tone="muted" className="mt-2">
                {t('settings.analytics.explanation')}
            </Text>
        </View>
    );
}
