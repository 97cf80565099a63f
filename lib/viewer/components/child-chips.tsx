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
        // Two rows and a glimpse of the third; a class photo scrolls.
        <ScrollView tabIndex={0} alwaysBounceVertical={false} className="max-h-24 grow-0">
            <View
                role="list"
                aria-label={t('viewer.tagged')}
                className="flex-row flex-wrap gap-1.5 px-4"
            >
                {tagged.map((child) => (
                    <View
                        key={child.id}
                        accessible
                        role="listitem"
                        aria-label={child.name}
                        className="max-w-full flex-row items-center gap-2 rounded-full bg-white/20 py-1 pl-1 pr-3"
                    >
                        <ChildAvatar child={child} size={24} />
                        <Text variant="subhead" tone="white" className="shrink font-medium">
                            {child.name}
                        </Text>
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}
