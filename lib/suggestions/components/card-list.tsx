import ScanFace from 'lucide-react-native/icons/scan-face';
import { useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { ChildrenNeedingReferences } from '@/lib/suggestions/components/children-needing-references';
import { GroupHeader } from '@/lib/suggestions/components/group-header';
import { PartlyTaggedRow } from '@/lib/suggestions/components/partly-tagged-row';
import { SuggestionCard } from '@/lib/suggestions/components/suggestion-card';
import type { ReviewActions } from '@/lib/suggestions/hooks/use-review';
import type { CardGroup } from '@/lib/suggestions/stores/review-list';

interface Props {
    groups: readonly CardGroup[];
    arrivalCounts: ReadonlyMap<string, number>;
    actions: ReviewActions;
}

export function CardList({ groups, arrivalCounts, actions }: Props) {
    const { t } = useI18n();
    const sections = useMemo(
        () => groups.map(({ cards, ...group }) => ({ ...group, key: group.child.id, data: cards })),
        [groups]
    );
    return (
        <SectionList
            sections={sections}
            extraData={arrivalCounts}
            keyExtractor={(card) => card.face.id}
            renderSectionHeader={({ section: { child } }) => (
                <GroupHeader
                    child={child}
                    arrivalCount={arrivalCounts.get(child.id) ?? 0}
                    onAcceptAll={actions.acceptAll}
                />
            )}
            renderItem={({ item }) => <SuggestionCard card={item} actions={actions} />}
            renderSectionFooter={({ section: { child, isFolded } }) => (
                <View className="px-4 pb-2">
                    {isFolded && (
                        <Button
                            fill="none"
                            label={t('suggestions.showMore')}
                            aria-label={t('suggestions.showMoreFor', { name: child.name })}
                            onPress={() => actions.unfold(child)}
                        />
                    )}
                </View>
            )}
            ItemSeparatorComponent={CardDivider}
            ListEmptyComponent={NoSuggestions}
            ListFooterComponent={groups.length > 0 ? NonShrinkingFooter : WhatToDoNext}
            stickySectionHeadersEnabled
            windowSize={5}
            contentContainerStyle={styles.content}
        />
    );
}

function CardDivider() {
    return <View className="mx-4 border-b border-divider" />;
}

function NoSuggestions() {
    const { t } = useI18n();
    const isLoading = useCatalogValue((catalog) => catalog.status() === 'loading');
    return (
        <EmptyState
            icon={ScanFace}
            message={t(isLoading ? 'common.loading' : 'suggestions.empty')}
        />
    );
}

/** With the list scrolled to its end, a shrinking footer would shift every card down. */
function NonShrinkingFooter() {
    const [minHeight, setMinHeight] = useState(0);
    return (
        <View style={{ minHeight }}>
            <View
                onLayout={({ nativeEvent: { layout } }) =>
                    setMinHeight((previous) => Math.max(previous, layout.height))
                }
            >
                <WhatToDoNext />
            </View>
        </View>
    );
}

function WhatToDoNext() {
    return (
        <>
            <ChildrenNeedingReferences />
            <PartlyTaggedRow />
        </>
    );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
