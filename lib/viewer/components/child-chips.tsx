import { ScrollView, View } from 'react-native';
import { ChildAvatar } from '@/components/child-avatar';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { PhotoEntry } from '@/lib/catalog/records';
import { hasTag } from '@/lib/catalog/rules/edits';

export function ChildChips({ entry }: { entry: PhotoEntry }) {
    const { t } = useI18n();
    const roster = useCatalogValue((catalog) => catalog.children());
    const tagged = roster.filter(({ id }) => hasTag(entry, id));
    if (tagged.length === 0) return null;
    return (
        <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
            <View role="list" aria-label={t('viewer.tagged')} className="flex-row gap-2 px-4">
                {tagged.map((child) => (
                    <View
                        key={child.id}
                        accessible
                        role="listitem"
                        aria-label={child.name}
                        className="flex-row items-center gap-2 rounded-full bg-white/20 py-1 pl-1 pr-3"
                    >
                        <ChildAvatar child={child} size={28} />
                        <Text variant="subhead" tone="white" className="font-medium">
                            {child.name}
                        </Text>
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}
