import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Checkbox, type Checked } from '@/components/checkbox';
import { ChildAvatar } from '@/components/child-avatar';
import { EmptyState } from '@/components/empty-state';
import { Text } from '@/components/text';
import { useCatalogValue } from '@/hooks/use-catalog';
import { useI18n } from '@/hooks/use-i18n';
import type { AddChildForm } from '../hooks/use-add-child';
import { useSheetTextInput } from '../hooks/use-sheet-text-input';
import { AddChildField } from './add-child-field';

interface Props {
    control: 'checkbox' | 'radio';
    newChild: AddChildForm;
    checkedOf(childId: string): Checked;
    onPress(childId: string): void;
}

/** A sheet's body. The field comes first, where no keyboard reaches; `children` top the list. */
export function ChildChoices({
    control,
    newChild,
    checkedOf,
    onPress,
    children,
}: PropsWithChildren<Props>) {
    const { t } = useI18n();
    const { bottom } = useSafeAreaInsets();
    const Input = useSheetTextInput();
    const roster = useRosterWithNewcomersFirst();
    const scrollView = useRef<BottomSheetScrollViewMethods>(null);

    // An added child is inserted at the top of the list, which may be scrolled out of view.
    useEffect(() => {
        scrollView.current?.scrollTo({ y: 0 });
    }, [roster.length]);

    return (
        <>
            <View className="border-b border-divider px-4 pb-3 pt-3">
                <AddChildField form={newChild} Input={Input} />
            </View>
            <BottomSheetScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
                {children}
                {roster.length === 0 && (
                    <EmptyState
                        icon={UsersRound}
                        title={t('tagging.empty.title')}
                        message={t('tagging.empty.message')}
                    />
                )}
                {/* Two columns. A name too long for one takes the whole row, and is never cut. */}
                <View
                    className="flex-row flex-wrap pl-4 pr-2 pt-1"
                    style={{ paddingBottom: bottom + 8 }}
                >
                    {roster.map((child) => (
                        <Checkbox
                            key={child.id}
                            role={control}
                            label={child.name}
                            checked={checkedOf(child.id)}
                            onPress={() => onPress(child.id)}
                            className="min-w-[50%] max-w-full py-1.5 pr-2"
                        >
                            <ChildAvatar child={child} size={32} />
                            <Text
                                variant="subhead"
                                tone={checkedOf(child.id) ? 'tint' : 'plain'}
                                className="shrink font-medium"
                            >
                                {child.name}
                            </Text>
                        </Checkbox>
                    ))}
                </View>
            </BottomSheetScrollView>
        </>
    );
}

/** A child added here appears right under the field, not somewhere behind the keyboard. */
function useRosterWithNewcomersFirst() {
    const roster = useCatalogValue((catalog) => catalog.children());
    const [knownIds] = useState(() => new Set(roster.map(({ id }) => id)));
    return [
        ...roster.filter(({ id }) => !knownIds.has(id)),
        ...roster.filter(({ id }) => knownIds.has(id)),
    ];
}
