import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useAnalysisQueue } from '@/lib/suggestions/hooks/use-analysis-queue';
import type { UndoOffer } from '@/lib/suggestions/hooks/use-decisions';
import { useColors } from '@/theme/use-colors';

interface Props {
    undoOffer: UndoOffer | undefined;
    /** Disables Undo: until a decision is saved, `undoOffer` still refers to the previous one. */
    isSaving: boolean;
    hasCards: boolean;
}

/**
 * Undo, or else how the work stands. It has a place of its own below the cards: floating over
 * them, an Undo that had just expired would hand her tap to the Accept beneath it.
 */
export function ReviewBar({ undoOffer, isSaving, hasCards }: Props) {
    const { t } = useI18n();
    const { muted } = useColors();
    const { bottom } = useSafeAreaInsets();
    const queue = useAnalysisQueue();
    const { obstacle } = useStore(queue.status);
    const pendingCount = useCatalogValue((catalog) => catalog.pendingSuggestionCount());
    const waitingCount = useCatalogValue((catalog) => catalog.count('analysisPending'));

    if (undoOffer) {
        return (
            <Bar
                end={
                    <Button
                        fill="grey"
                        label={t('common.undo')}
                        disabled={isSaving}
                        onPress={undoOffer.undo}
                    />
                }
            >
                <Text variant="subhead" numberOfLines={2} className="font-medium">
                    {undoOffer.message}
                </Text>
            </Bar>
        );
    }

    const isWaiting = waitingCount > 0;
    if (!hasCards && !isWaiting) return <View style={{ height: bottom }} />;
    const waiting = isWaiting && (
        <Text variant="footnote" tone="muted">
            {t('suggestions.waiting', { count: waitingCount })}
        </Text>
    );

    if (isWaiting && obstacle) {
        return (
            <Bar
                end={
                    <Button fill="grey" label={t('suggestions.tryAgain')} onPress={queue.resume} />
                }
            >
                <Text variant="footnote" tone="danger" className="font-semibold">
                    {t(`suggestions.obstacle.${obstacle}`)}
                </Text>
                {waiting}
            </Bar>
        );
    }

    return (
        <Bar end={isWaiting && <ActivityIndicator color={muted} aria-hidden />}>
            {hasCards && (
                <Text variant="subhead" className="font-medium">
                    {pendingCount > 0
                        ? t('suggestions.remaining', { count: pendingCount })
                        : t('suggestions.allReviewed')}
                </Text>
            )}
            {waiting}
        </Bar>
    );
}

function Bar({ end, children }: PropsWithChildren<{ end: ReactNode }>) {
    const { bottom } = useSafeAreaInsets();
    return (
        <View className="border-t border-divider" style={{ paddingBottom: bottom }}>
            <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
                <View className="flex-1">{children}</View>
                <View className="max-w-[50%]">{end}</View>
            </View>
        </View>
    );
}
