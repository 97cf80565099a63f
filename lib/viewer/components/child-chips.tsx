import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ChildAvatar } from '@/components/child-avatar';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { PhotoEntry } from '@/lib/catalog/records';
import { hasTag } from '@/lib/catalog/rules/edits';

/** Fraction of the window's height above which the chips scroll. */
const MAX_HEIGHT_RATIO = 1 / 6;

export function ChildChips({ entry }: { entry: PhotoEntry }) {
    const { t } = useI18n();
    const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
    const roster = useCatalogValue((catalog) => catalog.children());
    const tagged = roster.filter(({ id }) => hasTag(entry, id));
    if (tagged.length === 0) return null;
    return (
        <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            indicatorStyle="white"
            className="grow-0"
            style={{ maxHeight }}
        >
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
                        <Text
                            variant="subhead"
                            tone="white"
                            numberOfLines={1}
                            ellipsizeMode="middle"
                            className="shrink font-medium"
                        >
                            {child.name}
                        </Text>
                    </View>
                ))}
            </View>
        </ScrollView>
    );
}
