import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChildAvatar } from '@/components/child-avatar';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { MarkedPhoto } from '@/lib/suggestions/components/marked-photo';
import type { Card } from '@/lib/suggestions/utils/card';

interface Props {
    card: Card;
    onClose(): void;
}

/** Covers the screen while mounted, and asks "Is this Mia?". Its children are the answers. */
export function FaceInPhoto({ card, onClose, children }: PropsWithChildren<Props>) {
    const { t, formatDay, formatTime } = useI18n();
    const { top, bottom } = useSafeAreaInsets();
    const { child, face, photo } = card;
    // The avatar is there to compare with, and a face would always agree with itself.
    const isAvatar = useCatalogValue((catalog) => catalog.avatarFace(child.id)?.id === face.id);
    const question = t('suggestions.question', { name: child.name });
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={question}
            onRequestClose={() => onClose()}
        >
            <StatusBar style="light" />
            <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
                <View className="h-14 flex-row items-center gap-3 pl-2 pr-4">
                    <IconButton
                        icon={X}
                        label={t('common.close')}
                        overPhoto
                        onPress={() => onClose()}
                    />
                    <Text
                        variant="footnote"
                        tone="white"
                        numberOfLines={1}
                        className="flex-1 text-right"
                    >
                        {formatDay(photo.takenAt)} · {formatTime(photo.takenAt)}
                    </Text>
                </View>
                <MarkedPhoto photo={photo} box={face.box} />
                <View className="gap-3 p-4">
                    <View className="flex-row items-center gap-3">
                        {!isAvatar && <ChildAvatar child={child} size={44} />}
                        <Text
                            role="heading"
                            variant="heading"
                            tone="white"
                            numberOfLines={3}
                            className="flex-1"
                        >
                            {question}
                        </Text>
                    </View>
                    {children}
                </View>
            </View>
        </Modal>
    );
}
