import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/text';

interface Props {
    icon: LucideIcon;
    title: string;
    message: string;
}

/** Stands in place of the preview. Its children are the buttons that lead on. */
export function CameraNotice({ icon: Icon, title, message, children }: PropsWithChildren<Props>) {
    return (
        <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6"
        >
            <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-white/15">
                <Icon size={36} strokeWidth={1.5} color="white" aria-hidden />
            </View>
            <Text role="heading" tone="white" className="text-center text-xl font-bold">
                {title}
            </Text>
            <Text variant="subhead" className="max-w-80 text-center text-white/70">
                {message}
            </Text>
            <View className="mt-4 w-full max-w-80 gap-3">{children}</View>
        </ScrollView>
    );
}
