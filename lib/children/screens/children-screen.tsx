import UsersRound from 'lucide-react-native/icons/users-round';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import { ChildRow } from '../components/child-row';
import { RosterField } from '../components/roster-field';

export function ChildrenScreen() {
    const { t } = useI18n();
    const { bottom } = useSafeAreaInsets();
    const roster = useCatalogValue((catalog) => catalog.children());
    return (
        <Screen>
            <ScreenHeader title={t('children.title')}>
                {roster.length > 0 && (
                    <Text variant="subhead" tone="muted" className="px-2">
                        {t('children.count', { count: roster.length })}
                    </Text>
                )}
            </ScreenHeader>
            <RosterField />
            <KeyboardAvoidingView behavior="padding" className="flex-1">
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
                >
                    {roster.map((child) => (
                        <ChildRow key={child.id} child={child} />
                    ))}
                    {roster.length === 0 && (
                        <EmptyState
                            icon={UsersRound}
                            title={t('tagging.empty.title')}
                            message={t('children.empty')}
                        />
                    )}
                </ScrollView>
            </KeyboardAvoidingView>
        </Screen>
    );
}
