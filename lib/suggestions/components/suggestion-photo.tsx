import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { FaceInPhoto } from '@/lib/suggestions/components/face-in-photo';
import type { ReviewActions } from '@/lib/suggestions/hooks/use-review';
import { type Card, stateOf } from '@/lib/suggestions/utils/card';
import type { Verdict } from '@/lib/suggestions/utils/decisions';

/** A card's whole photo, where she can decide too. */
export function SuggestionPhoto({ card, actions }: { card: Card; actions: ReviewActions }) {
    const { t } = useI18n();
    const state = useCatalogValue((catalog) => stateOf(catalog, card));

    function decide(verdict: Verdict) {
        actions.decide(verdict, card);
        actions.closePhoto();
    }

    return (
        <FaceInPhoto card={card} onClose={actions.closePhoto}>
            {state === 'pending' ? (
                <View className="flex-row flex-wrap gap-3">
                    <Button
                        size="wide"
                        fill="onBlack"
                        label={t('suggestions.reject')}
                        className="grow"
                        onPress={() => decide('rejected')}
                    />
                    <Button
                        size="wide"
                        label={t('suggestions.accept')}
                        className="grow"
                        onPress={() => decide('accepted')}
                    />
                </View>
            ) : (
                <Text tone="white" className="py-[13px] text-center">
                    {t(`suggestions.outcome.${state}`)}
                </Text>
            )}
        </FaceInPhoto>
    );
}
