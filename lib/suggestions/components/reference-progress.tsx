import { View } from 'react-native';
import { Text } from '@/components/text';
import { useI18n } from '@/hooks/use-i18n';
import { MIN_REFERENCES } from '@/lib/suggestions/utils/suggestion-rule';
import { classes } from '@/utils/classes';

const STEPS = Array.from({ length: MIN_REFERENCES }, (_, index) => index + 1);

/** "2 of 3", with a dot for each. */
export function ReferenceProgress({ count }: { count: number }) {
    const { t } = useI18n();
    return (
        <View className="flex-row items-center gap-[3px]">
            {STEPS.map((step) => (
                <View
                    key={step}
                    className={classes(
                        'h-2 w-2 rounded-full border border-muted',
                        step <= count && 'bg-muted'
                    )}
                />
            ))}
            <Text variant="footnote" tone="muted" className="ml-1 shrink">
                {t('suggestions.references.progress', { have: count, needed: MIN_REFERENCES })}
            </Text>
        </View>
    );
}
