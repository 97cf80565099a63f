import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { useSaveAttempt } from '@/hooks/use-save-attempt';
import { updateSettings } from '@/stores/settings';
import { palettes } from '@/theme/colors';

/** Points. On a shorter screen the logo gives way, so that all three notes show at once. */
const TALL_SCREEN = 700;

export function FirstRunCard() {
    const { t } = useI18n();
    const attempt = useSaveAttempt();
    const { top, bottom } = useSafeAreaInsets();
    const isTall = useWindowDimensions().height >= TALL_SCREEN;
    const { muted, highlight } = palettes.dark;
    return (
        <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
            <StatusBar style="light" />
            <ScrollView
                indicatorStyle="white"
                alwaysBounceVertical={false}
                contentContainerClassName="grow justify-evenly gap-4 px-5 pt-2"
            >
                <View className="items-center gap-1">
                    <Logo size={isTall ? 160 : 64} />
                    <Text
                        role="heading"
                        variant="largeTitle"
                        tone="white"
                        className={isTall ? 'mt-5' : 'mt-0'}
                    >
                        {t('settings.firstRun.title')}
                    </Text>
                    <Text variant="subhead" className="text-center text-white/70">
                        {t('settings.firstRun.tagline')}
                    </Text>
                </View>
                <View className={isTall ? 'gap-6' : 'gap-3'}>
                    <Note icon={Lock} color={muted} text={t('settings.firstRun.privacy')} />
                    <Note
                        icon={TriangleAlert}
                        color={highlight}
                        text={t('settings.removalNotice')}
                    />
                    <Note
                        icon={ChartColumn}
                        color={muted}
                        text={t('settings.firstRun.analytics')}
                    />
                </View>
            </ScrollView>
            <Button
                size="wide"
                label={t('settings.firstRun.start')}
                className="mx-5 mb-4 mt-2"
                onPress={() => attempt(updateSettings({ onboardingSeen: true }))}
            />
        </View>
    );
}

function Note({ icon: Icon, color, text }: { icon: LucideIcon; color: string; text: string }) {
    return (
        <View className="flex-row items-center gap-3">
            <Icon size={24} color={color} aria-hidden />
            <Text variant="subhead" tone="white" className="flex-1">
                {text}
            </Text>
        </View>
    );
}
