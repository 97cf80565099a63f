import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import { memo, useEffect, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { ChildAvatar } from '@/components/child-avatar';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { PhotoFilter } from '@/lib/catalog/catalog';
import type { Child } from '@/lib/catalog/records';
import { useColors } from '@/theme/use-colors';
import { classes } from '@/utils/classes';

/** Points. */
const AVATAR_SIZE = 48;

interface Props {
    chosen: PhotoFilter;
    onChoose(filter: PhotoFilter): void;
}

export function FilterStrip({ chosen, onChoose }: Props) {
    const { t } = useI18n();
    const children = useCatalogValue((catalog) => catalog.children());
    const strip = useRef<ScrollView>(null);

    // All also takes over from a deleted child, whose chip may have been far along the strip.
    useEffect(() => {
        if (chosen === 'all') strip.current?.scrollTo({ x: 0, animated: false });
    }, [chosen]);

    const chipFor = (filter: PhotoFilter) => ({ filter, isChosen: filter === chosen, onChoose });
    return (
        <View className="border-b border-divider">
            <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
                <View role="tablist" className="flex-row px-2 pb-2">
                    <FilterChip {...chipFor('all')} name={t('library.all')} icon={Images} />
                    <FilterChip
                        {...chipFor('untagged')}
                        name={t('library.untagged')}
                        icon={Inbox}
                    />
                    {children.map((child) => (
                        <FilterChip
                            key={child.id}
                            {...chipFor(`child:${child.id}`)}
                            name={child.name}
                            child={child}
                        />
                    ))}
                </View>
            </ScrollView>
        </View>
    );
}

interface ChipProps {
    filter: PhotoFilter;
    name: string;
    child?: Child;
    icon?: LucideIcon;
    isChosen: boolean;
    onChoose(filter: PhotoFilter): void;
}

const FilterChip = memo(function FilterChip({
    filter,
    name,
    child,
    icon: Icon,
    isChosen,
    onChoose,
}: ChipProps) {
    const { foreground, tint } = useColors();
    return (
        <Pressable
            role="tab"
            aria-label={name}
            aria-selected={isChosen}
            className="min-w-[68px] max-w-28 items-center gap-0.5 px-1 active:opacity-70"
            onPress={() => onChoose(filter)}
        >
            <View
                className={classes(
                    'rounded-full border-2 p-0.5',
                    isChosen ? 'border-tint' : 'border-transparent'
                )}
            >
                {child && <ChildAvatar child={child} size={AVATAR_SIZE} />}
                {Icon && (
                    <View
                        className="items-center justify-center rounded-full bg-fill"
                        style={{ width: AVATAR_SIZE, height: AVATAR_SIZE }}
                    >
                        <Icon size={22} color={isChosen ? tint : foreground} aria-hidden />
                    </View>
                )}
            </View>
            <Text
                variant="caption"
                tone={isChosen ? 'tint' : 'plain'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className="font-medium"
            >
                {name}
            </Text>
        </Pressable>
    );
});
