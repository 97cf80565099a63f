import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { PrivateImage } from '@/components/private-image';
import { useCatalog } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { useAddChild } from '../hooks/use-add-child';
import type { FaceRequest } from '../stores/tag-sheet';
import { ChildChoices } from './child-choices';
import { Sheet, type SheetHandle } from './sheet';

/** Asks who one face is. One tap answers. */
export function FaceSheet({ face, childId, onChoose }: FaceRequest) {
    const { t } = useI18n();
    const catalog = useCatalog();
    const sheet = useRef<SheetHandle>(null);
    const newChild = useAddChild(({ id }) => choose(id));

    function choose(chosenId: string | null) {
        onChoose(chosenId);
        sheet.current?.close();
    }

    return (
        <Sheet
            ref={sheet}
            title={t('tagging.whoIsThis')}
            trailing={
                <View className="h-16 w-16 overflow-hidden rounded-full bg-fill">
                    <PrivateImage
                        uri={catalog.resolve(face.cropUri)}
                        style={StyleSheet.absoluteFill}
                    />
                </View>
            }
            hasChanges={newChild.text.trim() !== ''}
        >
            <ChildChoices
                control="radio"
                newChild={newChild}
                checkedOf={(id) => id === childId}
                onPress={choose}
            >
                {childId !== null && (
                    <Button
                        fill="grey"
                        icon={UserRoundX}
                        label={t('tagging.removeName')}
                        className="mx-4 mb-1 mt-3"
                        onPress={() => choose(null)}
                    />
                )}
            </ChildChoices>
        </Sheet>
    );
}
