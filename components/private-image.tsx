import { Image, type ImageProps } from 'expo-image';

interface Props
    extends Pick<
        ImageProps,
        'style' | 'contentFit' | 'onError' | 'onLoad' | 'allowDownscaling' | 'blurRadius'
    > {
    uri: string;
}

/**
 * Every photo, thumbnail and face is drawn through this: expo-image's default disk cache would keep
 * a copy after Delete. It is silent to screen readers; name the control around it.
 */
export function PrivateImage({ uri, ...props }: Props) {
    return (
        <Image
            source={{ uri }}
            recyclingKey={uri}
            cachePolicy="memory"
            draggable={false}
            accessibilityLabel=""
            {...props}
        />
    );
}
