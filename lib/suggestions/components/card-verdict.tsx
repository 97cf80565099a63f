import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import type { CardState } from '@/lib/suggestions/utils/card';
import type { Verdict } from '@/lib/suggestions/utils/decisions';
import { useColors } from '@/theme/use-colors';

const OUTCOME_ICONS = { accepted: CircleCheck, rejected: CircleX, withdrawn: CircleDashed };

interface Props {
    state: CardState;
    onDecide(verdict: Verdict): void;
}

/** The outcome is laid over the buttons, so the card keeps its height at any text size. */
export function CardVerdict({ state, onDecide }: Props) {
    const { t } = useI18n();
    const isClosed = state !== 'pending';
    return (
        <View>
            <View aria-hidden={isClosed} className="flex-row flex-wrap gap-2">
                <Button
                    fill="grey"
                    label={t('suggestions.reject')}
                    disabled={isClosed}
                    className="grow px-1"
                    onPress={() => onDecide('rejected')}
                />
                <Button
                    label={t('suggestions.accept')}
                    disabled={isClosed}
                    className="grow px-1"
                    onPress={() => onDecide('accepted')}
                />
            </View>
            {isClosed && <Outcome state={state} />}
        </View>
    );
}

function Outcome({ state }: { state: keyof typeof OUTCOME_ICONS }) {
    const { t } = useI18n();
    const { foreground, muted } = useColors();
    const color = state === 'accepted' ? foreground : muted;
    const Icon = OUTCOME_ICONS[state];
    return (
        <View className="absolute inset-0 flex-row items-center gap-2 bg-surface">
            <Icon size={22} color={color} aria-hidden />
            <Text
                variant="subhead"
                numberOfLines={2}
                className="flex-1 font-medium"
                style={{ color }}
            >
                {t(`suggestions.outcome.${state}`)}
            </Text>
        </View>
    );
}
