import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useI18n } from '@/hooks/use-i18n';
import { CardList } from '@/lib/suggestions/components/card-list';
import { ReviewBar } from '@/lib/suggestions/components/review-bar';
import { SuggestionPhoto } from '@/lib/suggestions/components/suggestion-photo';
import { useReview } from '@/lib/suggestions/hooks/use-review';

export function SuggestionsScreen() {
    const { t } = useI18n();
    const { groups, arrivalCounts, undoOffer, isSaving, isSettling, openCard, actions } =
        useReview();
    // As the list's key, it starts each listing that she asks for at the top.
    const [listing, setListing] = useState(0);
    const arrivalCount = [...arrivalCounts.values()].reduce((sum, count) => sum + count, 0);

    return (
        <Screen>
            <ScreenHeader title={t('suggestions.title')}>
                {groups.length > 0 && arrivalCount > 0 && (
                    <Button
                        fill="grey"
                        icon={RefreshCw}
                        label={t('suggestions.arrivals', { count: arrivalCount })}
                        aria-label={t('suggestions.showArrivals', { count: arrivalCount })}
                        className="mr-2 gap-1.5 px-3"
                        onPress={() => {
                            actions.relist();
                            setListing(listing + 1);
                        }}
                    />
                )}
            </ScreenHeader>
            <View className="flex-1">
                <CardList
                    key={listing}
                    groups={groups}
                    arrivalCounts={arrivalCounts}
                    actions={actions}
                />
                <ReviewBar undoOffer={undoOffer} isSaving={isSaving} hasCards={groups.length > 0} />
                {isSettling && <View collapsable={false} className="absolute inset-0" />}
            </View>
            {openCard && <SuggestionPhoto card={openCard} actions={actions} />}
        </Screen>
    );
}
