import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, type PressableProps, View } from 'react-native';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { classes } from '@/utils/classes';
import type { FaceName } from '../utils/face-names';

interface Props extends Pick<PressableProps, 'onPress' | 'onLayout' | 'style'> {
    faceName: FaceName;
    /** Counted from the left, from 1. */
    number: number;
}

/** Labels that grew as far as other text does would bury the photo. */
const MAX_LABEL_SCALE = 1.4;

export function FaceLabel({ faceName: { childId, suggestedChildId }, number, ...props }: Props) {
    const { t } = useI18n();
    const shownId = childId ?? suggestedChildId;
    const name = useCatalogValue((catalog) => (shownId ? catalog.child(shownId)?.name : undefined));
    return (
        <Pressable
            role="button"
            aria-label={
                name === undefined
                    ? t('viewer.face.unnamed', { number })
                    : t(childId ? 'viewer.face.named' : 'viewer.face.suggested', { number, name })
            }
            className="absolute left-0 top-0 min-h-11 min-w-11 max-w-40 flex-row items-center justify-center px-0.5 active:opacity-70"
            {...props}
        >
            {name === undefined ? (
                <View className="h-8 w-8 items-center justify-center rounded-full border border-black/40 bg-white">
                    <Plus size={18} color="black" aria-hidden />
                </View>
            ) : (
                <NamePill name={name} isSuggestion={!childId} />
            )}
        </Pressable>
    );
}

/** As wide once accepted as before, so that no label moves under her finger. */
function NamePill({ name, isSuggestion }: { name: string; isSuggestion: boolean }) {
    return (
        <View
            className={classes(
                'min-h-8 shrink flex-row items-center gap-0.5 rounded-2xl border border-black/40 py-1 pl-2.5 pr-1.5',
                isSuggestion ? 'bg-highlight' : 'bg-action'
            )}
        >
            <Text
                variant="footnote"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                numberOfLines={1}
                // Keeps the trailing initial that distinguishes children with the same name.
                ellipsizeMode="middle"
                className={classes(
                    'shrink font-semibold',
                    isSuggestion ? 'text-black' : 'text-white'
                )}
            >
                {name}
            </Text>
            <View className="w-4 items-center">
                {isSuggestion ? (
                    <Text
                        variant="subhead"
                        allowFontScaling={false}
                        className="font-bold text-black"
                    >
                        ?
                    </Text>
                ) : (
                    <Check size={14} strokeWidth={3} color="white" aria-hidden />
                )}
            </View>
        </View>
    );
}
