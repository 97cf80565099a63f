import { StyleSheet, View } from 'react-native';
import { useCatalogValue } from '@/hooks/use-catalog';
import type { Child } from '@/lib/catalog/records';
import { accents } from '@/theme/colors';
import { PrivateImage } from './private-image';
import { Text } from './text';

const GROUNDS = Object.values(accents);

/** A flag, or a character with its accents, skin tone and joined emoji. */
const FIRST_CHARACTER = /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;

/** A reference face, or else an initial. `size` is in points. */
export function ChildAvatar({ child, size }: { child: Child; size: number }) {
    const faceUri = useCatalogValue((catalog) => {
        const face = catalog.avatarFace(child.id);
        return face && catalog.resolve(face.cropUri);
    });
    return (
        <View
            aria-hidden
            className="items-center justify-center overflow-hidden rounded-full"
            style={{ width: size, height: size, backgroundColor: groundOf(child) }}
        >
            <Text
                tone="white"
                allowFontScaling={false}
                className="font-semibold"
                style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
            >
                {FIRST_CHARACTER.exec(child.name)?.[0].toUpperCase()}
            </Text>
            {faceUri !== undefined && (
                <PrivateImage uri={faceUri} style={StyleSheet.absoluteFill} />
            )}
        </View>
    );
}

function groundOf({ id }: Child) {
    const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
    return GROUNDS[sum % GROUNDS.length];
}
