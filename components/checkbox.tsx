import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { classes } from '@/utils/classes';

export type Checked = boolean | 'mixed';

interface Props extends PressableProps {
    checked: Checked;
    /** Read by screen readers. */
    label: string;
    /** `radio` where only one of a group can be ticked. */
    role?: 'checkbox' | 'radio';
    /** Drawn beside the box, as part of its target. */
    children: ReactNode;
}

export function Checkbox({ checked, label, className, children, ...props }: Props) {
    const Mark = checked === 'mixed' ? Minus : Check;
    return (
        <Pressable
            role="checkbox"
            aria-checked={checked}
            aria-label={label}
            className={classes('min-h-11 flex-row items-center gap-2 active:opacity-70', className)}
            {...props}
        >
            <View
                className={classes(
                    'h-[22px] w-[22px] items-center justify-center rounded-full',
                    checked ? 'bg-action' : 'border-[1.5px] border-muted'
                )}
            >
                {checked && <Mark size={15} strokeWidth={3} color="white" aria-hidden />}
            </View>
            {children}
        </Pressable>
    );
}
