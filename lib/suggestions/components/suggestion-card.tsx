import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { CardVerdict } from '@/lib/suggestions/components/card-verdict';
import { FaceButton } from '@/lib/suggestions/components/face-button';
import type { ReviewActions } from '@/lib/suggestions/hooks/use-review';
import { type Card, stateOf } from '@/lib/suggestions/utils/card';
import { classes } from '@/utils/classes';

interface Props {
    card: Card;
    actions: ReviewActions;
}

export const SuggestionCard = memo(function SuggestionCard({ card, actions }: Props) {
    const { t, formatDay, formatTime } = useI18n();
    const state = useCatalogValue((catalog) => stateOf(catalog, card));
    const { name } = card.child;
    const isDismissed = state === 'rejected' || state === 'withdrawn';
    return (
        <View
            role="group"
            aria-label={t('suggestions.question', { name })}
            className="flex-row items-center gap-3 px-4 py-2.5"
        >
            <FaceButton
                face={card.face}
                label={t('suggestions.showPhoto')}
                className={classes('h-[88px] w-[88px]', isDismissed ? 'opacity-40' : 'opacity-100')}
                onPress={() => actions.openPhoto(card)}
            />
            <View className="flex-1">
                <Text variant="subhead" numberOfLines={1} className="font-semibold">
                    {name}
                </Text>
                <Text variant="footnote" tone="muted" numberOfLines={1} className="mb-1.5">
                    {formatDay(card.photo.takenAt)} · {formatTime(card.photo.takenAt)}
                </Text>
                <CardVerdict state={state} onDecide={(verdict) => actions.decide(verdict, card)} />
            </View>
        </View>
    );
});
