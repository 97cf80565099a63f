import { Pressable, StyleSheet } from 'react-native';
import { PrivateImage } from '@/components/private-image';
import { useCatalog } from '@/hooks/use-catalog';
import type { Face } from '@/lib/catalog/records';
import { classes } from '@/utils/classes';

interface Props {
    face: Face;
    label: string;
    /** Gives its size. */
    className: string;
    onPress(): void;
}

export function FaceButton({ face, label, className, onPress }: Props) {
    const catalog = useCatalog();
    return (
        <Pressable
            role="button"
            aria-label={label}
            className={classes('overflow-hidden rounded-2xl bg-fill active:opacity-70', className)}
            onPress={() => onPress()}
        >
            <PrivateImage uri={catalog.resolve(face.cropUri)} style={StyleSheet.absoluteFill} />
        </Pressable>
    );
}
