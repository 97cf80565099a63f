import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useColors } from '@/theme/use-colors';

/** Strict matching misses some children, and one Accept takes their photo out of Untagged. */
export function PartlyTaggedRow() {
    const { t } = useI18n();
    const { foreground, muted } = useColors();
    const navigation = useNavigation();
    const count = useCatalogValue((catalog) => catalog.count('partlyTagged'));
    if (count === 0) return null;
    return (
        <Pressable
            role="button"
            className="flex-row items-center gap-2 border-t border-divider px-4 py-3 active:opacity-70"
            onPress={() => navigation.navigate('PartlyTagged')}
        >
            <View className="h-10 w-10 items-center justify-center rounded-full bg-fill">
                <UsersRound size={20} color={foreground} aria-hidden />
            </View>
            <View className="flex-1">
                <Text variant="subhead" className="font-medium">
                    {t('suggestions.partlyTagged.title')}
                </Text>
                <Text variant="footnote" tone="muted">
                    {t('suggestions.partlyTagged.count', { count })}
                </Text>
            </View>
            <ChevronRight size={24} color={muted} aria-hidden />
        </Pressable>
    );
}
