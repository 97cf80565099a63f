import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useI18n } from '@/hooks/use-i18n';
import { IconButton } from './icon-button';

export function GoBackButton({ overPhoto }: { overPhoto?: boolean }) {
    const { t } = useI18n();
    const navigation = useNavigation();

    function closeScreen() {
        // A second queued tap arrives after this screen is popped, and would pop the next one.
        if (navigation.isFocused()) navigation.goBack();
    }

    return (
        <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            overPhoto={overPhoto}
            onPress={closeScreen}
        />
    );
}
