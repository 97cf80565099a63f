import { Image } from 'expo-image';

/** For a black ground. `size` is in points. */
export function Logo({ size }: { size: number }) {
    return (
        <Image
            source={require('@/assets/logo.png')}
            accessibilityLabel=""
            style={{ width: size, height: size }}
        />
    );
}
