import { Toasts, toast } from '@backpackapp-io/react-native-toast';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { classes } from '@/utils/classes';
import { Text } from './text';

/** Points; toasts start below a screen's header, so that Back stays in reach. */
const HEADER_CLEARANCE = { top: 44 };

/** Mounted once, above everything else. */
export function ToastHost() {
    return (
        <Toasts
            preventScreenReaderFromHiding
            globalAnimationType="fade"
            extraInsets={HEADER_CLEARANCE}
            onToastPress={({ id }) => toast.remove(id)}
        />
    );
}

export function showSuccess(message: string): void {
    show(message, CircleCheck, 'bg-neutral-700', 2500);
}

export function showFailure(message: string): void {
    show(message, CircleAlert, 'bg-destructive', 6000);
}

function show(message: string, Icon: LucideIcon, ground: string, durationMs: number) {
    toast(message, {
        // The same message again replaces itself.
        id: message,
        duration: durationMs,
        accessabilityMessage: message,
        disableShadow: true,
        customToast: ({ width }) => (
            <View
                role="alert"
                className={classes('flex-row items-center gap-3 rounded-2xl px-4 py-3', ground)}
                style={{ width }}
            >
                <Icon size={20} color="white" aria-hidden />
                <Text variant="subhead" tone="white" className="flex-1 font-medium">
                    {message}
                </Text>
            </View>
        ),
    });
}
