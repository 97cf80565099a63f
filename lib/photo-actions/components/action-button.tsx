import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Text } from '@/components/text';
import { classes } from '@/utils/classes';

interface Props {
    icon: LucideIcon;
    label: string;
    color: string;
    disabled: boolean;
    isBusy?: boolean;
    onPress(): void;
}

export function ActionButton({ icon: Icon, label, color, disabled, isBusy, onPress }: Props) {
    return (
        <Pressable
            role="button"
            aria-busy={isBusy}
            disabled={disabled}
            onPress={() => onPress()}
            className={classes(
                'h-14 flex-1 items-center justify-center gap-0.5 active:opacity-70',
                disabled && 'opacity-50'
            )}
        >
            <View aria-hidden className="h-6 justify-center">
                {isBusy ? <ActivityIndicator color={color} /> : <Icon size={24} color={color} />}
            </View>
            <Text
                variant="caption"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                className="font-medium"
                style={{ color }}
            >
                {label}
            </Text>
        </Pressable>
    );
}
