import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChildAvatar } from '@/components/child-avatar';
import { IconButton } from '@/components/icon-button';
import { PrivateImage } from '@/components/private-image';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { Child } from '@/lib/catalog/records';
import { RenameDialog } from './rename-dialog';

const BANNER_BLUR_RADIUS = 48;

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
            <View className="h-14 overflow-hidden bg-fill">
                {bannerUri !== undefined && (
                    <PrivateImage
                        uri={bannerUri}
                        blurRadius={BANNER_BLUR_RADIUS}
                        style={styles.banner}
                    />
                )}
            </View>
            <View className="flex-row items-start gap-2 pl-3 pr-4">
                <View className="-mt-9 rounded-full bg-surface p-1">
                    <ChildAvatar child={child} size={80} />
                </View>
                <View className="flex-1 flex-row items-center gap-2 pt-2">
                    <Text variant="heading" className="flex-1 text-left">
                        {child.name}
                    </Text>
                    <IconButton
                        icon={Pencil}
                        label={t('children.rename.title')}
                        className="bg-fill"
                        onPress={() => setIsRenaming(true)}
                    />
                </View>
            </View>
            {isRenaming && <RenameDialog child={child} onClose={() => setIsRenaming(false)} />}
        </View>
    );
}

/** Larger than its frame, which hides the blur's faded edge. */
const styles = StyleSheet.create({ banner: { flex: 1, margin: -2 * BANNER_BLUR_RADIUS } });
