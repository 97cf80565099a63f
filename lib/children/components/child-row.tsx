import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { ChildAvatar } from '@/components/child-avatar';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Child } from '@/lib/catalog/records';
import { useColors } from '@/theme/use-colors';
import { DeleteChildDialog } from './delete-child-dialog';
import { RenameDialog } from './rename-dialog';

type DialogKind = 'rename' | 'delete';

export function ChildRow({ child }: { child: Child }) {
    const { t } = useI18n();
    const { muted } = useColors();
    const navigation = useNavigation();
    const count = useCatalogValue((catalog) => catalog.count(`child:${child.id}`));
    const [dialog, setDialog] = useState<DialogKind>();
    const closeDialog = () => setDialog(undefined);
    const { name } = child;
    const photos = t('common.photoCount', { count });

    function openPage() {
        Keyboard.dismiss();
        navigation.navigate('Child', { childId: child.id });
    }

    function openDialog(kind: DialogKind) {
        // A `Dialog` avoids only a keyboard that opens after it has mounted.
        Keyboard.dismiss();
        setDialog(kind);
    }

    return (
        <View className="ml-4 flex-row items-center border-b border-divider pr-2">
            <Pressable
                role="button"
                aria-label={t('children.row', { name, photos })}
                className="min-h-16 flex-1 flex-row items-center gap-3 py-2 active:opacity-70"
                onPress={openPage}
            >
                <ChildAvatar child={child} size={44} />
                <View className="flex-1">
                    <Text variant="heading" className="text-left">
                        {name}
                    </Text>
                    <Text variant="footnote" tone="muted">
                        {photos}
                    </Text>
                </View>
            </Pressable>
            <IconButton
                icon={Pencil}
                color={muted}
                label={t('children.rename.named', { name })}
                onPress={() => openDialog('rename')}
            />
            <IconButton
                icon={Trash}
                color={muted}
                label={t('children.delete.named', { name })}
                onPress={() => openDialog('delete')}
            />
            {dialog === 'rename' && <RenameDialog child={child} onClose={closeDialog} />}
            {dialog === 'delete' && <DeleteChildDialog child={child} onClose={closeDialog} />}
        </View>
    );
}
