import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { accents } from '@/theme/colors';

interface Props {
    icon: LucideIcon;
    accent: keyof typeof accents;
    title: string;
    detail?: string;
    /** A control at the far end. */
    children?: ReactNode;
}

export function SettingsRow({ icon: Icon, accent, title, detail, children }: Props) {
    return (
        <View className="min-h-14 flex-row items-center gap-3 border-b border-divider py-2">
            <View
                aria-hidden
                className="h-7 w-7 items-center justify-center rounded-md"
                style={{ backgroundColor: accents[accent] }}
            >
                <Icon size={17} color="white" />
            </View>
            <View className="flex-1">
                <Text>{title}</Text>
                {detail !== undefined && (
                    <Text variant="subhead" tone="muted">
                        {detail}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}
