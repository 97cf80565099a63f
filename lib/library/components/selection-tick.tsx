import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { classes } from '@/utils/classes';

interface Props {
    isTicked: boolean;
    /** Points. */
    size: number;
    overPhoto?: boolean;
}

export function SelectionTick({ isTicked, size, overPhoto }: Props) {
    return (
        <View
            className={classes(
                'items-center justify-center rounded-full border-[1.5px] border-muted',
                isTicked && 'border-action bg-action',
                overPhoto && 'border-white'
            )}
            style={{ width: size, height: size }}
        >
            {isTicked && <Check size={size * 0.6} strokeWidth={3.5} color="white" aria-hidden />}
        </View>
    );
}
