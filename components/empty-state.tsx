import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme/use-colors';
import { Text } from './text';

interface Props {
    icon: LucideIcon;
    title?: string;
    /** Says what to do next. */
    message: string;
    /** A button that does it. */
    children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: Props) {
    const { muted } = useColors();
    return (
        <View className="grow items-center justify-center gap-2 px-8 py-8">
            <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-fill">
                <Icon size={36} strokeWidth={1.5} color={muted} aria-hidden />
            </View>
            {title !== undefined && (
                <Text role="heading" className="text-center text-xl font-bold">
                    {title}
                </Text>
            )}
            <Text variant="subhead" tone="muted" className="mb-3 max-w-80 text-center">
                {message}
            </Text>
            {children}
        </View>
    );
}
