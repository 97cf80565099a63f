import ScanFace from 'lucide-react-native/icons/scan-face';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { GoBackButton } from '@/components/go-back-button';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';

interface Props {
    takenAt: string;
    showsFaces: boolean;
    onToggleFaces(): void;
}

export function ViewerHeader({ takenAt, showsFaces, onToggleFaces }: Props) {
    const { t, formatDay, formatTime } = useI18n();
    const { top } = useSafeAreaInsets();
    return (
        <View className="flex-row items-center gap-2 px-2 pb-2" style={{ paddingTop: top + 8 }}>
            <GoBackButton overPhoto />
            <View accessible role="heading" className="flex-1">
                <Text
                    variant="subhead"
                    tone="white"
                    maxFontSizeMultiplier={1.3}
                    className="font-semibold"
                >
                    {formatTime(takenAt)}
                </Text>
                <Text variant="caption" tone="white" maxFontSizeMultiplier={1.3}>
                    {formatDay(takenAt)}
                </Text>
            </View>
            <Button
                icon={ScanFace}
                label={t('viewer.faces')}
                fill={showsFaces ? 'action' : 'onBlack'}
                aria-expanded={showsFaces}
                onPress={() => onToggleFaces()}
            />
        </View>
    );
}
