import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { ChildAvatar } from '@/components/child-avatar';
import { PrivateImage } from '@/components/private-image';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Child } from '@/lib/catalog/records';
import { RenameDialog } from './rename-dialog';

/** The avatar straddles a banner in the colours of the child's newest photo. */
export function ChildProfile({ child }: { child: Child }) {
    const { t } = useI18n();
    const bannerUri = useCatalogValue((catalog) => {
        const newest = catalog.newest(`child:${child.id}`);
        return newest && catalog.thumbnailUri(newest.photo.id);
    });
    const [isRenaming, setIsRenaming] = useState(false);
    return (
        <View>
            <View className="h-20 overflow-hidden bg-fill">
                {bannerUri !== undefined && (
                    <PrivateImage uri={bannerUri} blurRadius={16} style={styles.banner} />
                )}
            </View>
            <View className="-mt-11 flex-row items-end justify-between pl-3 pr-4">
                <View className="rounded-full bg-surface p-1">
                    <ChildAvatar child={child} size={90} />
                </View>
                <Button
                    fill="grey"
                    icon={Pencil}
                    label={t('children.rename.title')}
                    className="shrink"
                    onPress={() => setIsRenaming(true)}
                />
            </View>
            <Text variant="heading" className="px-4 pt-1 text-left">
                {child.name}
            </Text>
            {isRenaming && <RenameDialog child={child} onClose={() => setIsRenaming(false)} />}
        </View>
    );
}

/** Larger than its frame, which hides the blur's faded edge. */
const styles = StyleSheet.create({ banner: { flex: 1, margin: -32 } });
