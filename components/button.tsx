import { cva, type VariantProps } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';
import { useColors } from '@/theme/use-colors';
import { classes } from '@/utils/classes';
import { Text } from './text';

const shape = cva('flex-row items-center justify-center gap-2 py-1.5 active:opacity-70', {
    variants: {
        fill: {
            action: 'bg-action',
            grey: 'bg-fill',
            tinted: 'bg-action/10',
            none: '',
            destructive: 'bg-destructive',
            /** Grey for the camera and the viewer, which are black in both themes. */
            onBlack: 'bg-white/20',
        },
        size: {
            pill: 'min-h-11 min-w-11 rounded-full px-4',
            wide: 'min-h-[50px] rounded-xl px-5',
        },
    },
});

interface Props extends Omit<PressableProps, 'children'>, VariantProps<typeof shape> {
    label: string;
    icon?: LucideIcon;
}

export function Button({
    label,
    icon: Icon,
    fill = 'action',
    size = 'pill',
    className,
    ...props
}: Props) {
    const colors = useColors();
    const isBlueText = fill === 'tinted' || fill === 'none';
    const color = isBlueText ? colors.tint : fill === 'grey' ? colors.foreground : 'white';
    return (
        <Pressable
            role="button"
            className={classes(shape({ fill, size }), props.disabled && 'opacity-50', className)}
            {...props}
        >
            {Icon && <Icon size={20} color={color} aria-hidden />}
            <Text
                variant={size === 'wide' ? 'body' : 'subhead'}
                className="shrink text-center font-semibold"
                style={{ color }}
            >
                {label}
            </Text>
        </Pressable>
    );
}
