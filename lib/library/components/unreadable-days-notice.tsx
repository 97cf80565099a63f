import { View } from 'react-native';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';

export function UnreadableDaysNotice() {
    const { t } = useI18n();
    const count = useCatalogValue((reader) => reader.unreadableDayCount());
    if (count === 0) return null;
    return (
        <View className="gap-1 border-b border-divider p-4">
            <Text role="heading" variant="subhead" className="font-semibold">
                {t('common.unreadable.someDays')}
            </Text>
            <Text variant="footnote" tone="muted">
                {t('common.unreadable.message')}
            </Text>
        </View>
    );
}
