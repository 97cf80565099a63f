import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { ChildAvatar } from '@/components/child-avatar';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Child } from '@/lib/catalog/records';
import { ReferenceProgress } from '@/lib/suggestions/components/reference-progress';
import { MIN_REFERENCES } from '@/lib/suggestions/utils/suggestion-rule';

export function ChildrenNeedingReferences() {
    const { t } = useI18n();
    const children = useCatalogValue((catalog) => catalog.children());
    const isAnyShort = useCatalogValue((catalog) =>
        children.some(({ id }) => catalog.count(`reference:${id}`) < MIN_REFERENCES)
    );
    if (!isAnyShort) return null;
    return (
        <View className="border-t border-divider px-4 pb-2 pt-4">
            <Text role="heading" variant="heading">
                {t('suggestions.references.neededTitle')}
            </Text>
            <Text variant="footnote" tone="muted" className="mb-2">
                {t('suggestions.references.howTo', { needed: MIN_REFERENCES })}
            </Text>
            <View className="flex-row flex-wrap">
                {children.map((child) => (
                    <ChildProgress key={child.id} child={child} />
                ))}
            </View>
        </View>
    );
}

function ChildProgress({ child }: { child: Child }) {
    const navigation = useNavigation();
    const count = useCatalogValue((catalog) => catalog.count(`reference:${child.id}`));
    if (count >= MIN_REFERENCES) return null;
    return (
        <Pressable
            role="button"
            className="min-h-14 w-1/2 flex-row items-center gap-2 py-1.5 pr-2 active:opacity-70"
            onPress={() => navigation.navigate('Child', { childId: child.id })}
        >
            <ChildAvatar child={child} size={40} />
            <View className="flex-1">
                <Text variant="subhead" numberOfLines={1} className="font-medium">
                    {child.name}
                </Text>
                <ReferenceProgress count={count} />
            </View>
        </Pressable>
    );
}
