import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { GridTopBar } from './grid-top-bar';

/** A day's group photos can bring more than a hundred suggestions. */
const MAX_BADGE = 999;

export function LibraryTopBar() {
    const { t } = useI18n();
    const { navigate } = useNavigation();
    return (
        <GridTopBar title={t('library.title')}>
            <SuggestionsButton onPress={() => navigate('Suggestions')} />
            <IconButton
                icon={Users}
                label={t('library.children')}
                onPress={() => navigate('Children')}
            />
            <IconButton
                icon={Settings}
                label={t('library.settings')}
                onPress={() => navigate('Settings')}
            />
        </GridTopBar>
    );
}

function SuggestionsButton({ onPress }: { onPress(): void }) {
    const { t } = useI18n();
    const count = useCatalogValue((catalog) => catalog.pendingSuggestionCount());
    return (
        <IconButton
            icon={Sparkles}
            label={t(count > 0 ? 'library.pendingSuggestions' : 'library.suggestions', { count })}
            onPress={onPress}
        >
            {count > 0 && (
                <View className="absolute -right-1 -top-1 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-surface bg-action px-1">
                    <Text
                        variant="caption"
                        tone="white"
                        allowFontScaling={false}
                        numberOfLines={1}
                        className="font-bold"
                    >
                        {count > MAX_BADGE ? `${MAX_BADGE}+` : count}
                    </Text>
                </View>
            )}
        </IconButton>
    );
}
