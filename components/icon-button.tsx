import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useColors } from '@/theme/use-colors';
import { classes } from '@/utils/classes';

interface Props extends PressableProps {
    icon: LucideIcon;
    /** Read by screen readers. */
    label: string;
    /** White in a dark circle. */
    overPhoto?: boolean;
    color?: string;
    /** Drawn over the icon, as a badge is. */
    children?: ReactNode;
}

export function IconButton({
    icon: Icon,
    label,
    overPhoto,
    color,
    className,
    children,
    ...props
}: Props) {
    const { foreground } = useColors();
    return (
        <Pressable
            role="button"
            aria-label={label}
            className={classes(
                'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
                overPhoto && 'bg-black/60',
                props.disabled && 'opacity-50',
                className
            )}
            {...props}
        >
            <Icon size={24} color={color ?? (overPhoto ? 'white' : foreground)} aria-hidden />
            {children}
        </Pressable>
    );
}
