import { View } from 'react-native';
import { Button } from '@/components/button';
import { ChildAvatar } from '@/components/child-avatar';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Child } from '@/lib/catalog/records';

interface Props {
    child: Child;
    /** The child's pending suggestions that are not listed yet. */
    arrivalCount: number;
    onAcceptAll(child: Child): void;
}

/** It sticks to the top, so the face to compare with and "Accept all" stay in view. */
export function GroupHeader({ child, arrivalCount, onAcceptAll }: Props) {
    const { t } = useI18n();
    const pendingCount = useCatalogValue((catalog) => catalog.count(`suggested:${child.id}`));
    const count = pendingCount - arrivalCount;
    return (
        <View className="flex-row items-center gap-2.5 border-b border-divider bg-surface px-4 py-2">
            <ChildAvatar child={child} size={44} />
            <View className="flex-1">
                <Text role="heading" variant="heading" numberOfLines={1}>
                    {child.name}
                </Text>
                <Text variant="footnote" tone="muted" numberOfLines={1}>
                    {count > 0
                        ? t('suggestions.toReview', { count })
                        : t('suggestions.allReviewed')}
                </Text>
            </View>
            <Button
                fill="tinted"
                label={t('suggestions.acceptAll')}
                aria-label={t('suggestions.acceptAllFor', { name: child.name })}
                disabled={count <= 0}
                className="max-w-[50%] px-3"
                onPress={() => onAcceptAll(child)}
            />
        </View>
    );
}
