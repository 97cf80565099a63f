import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { PortalHost } from '@rn-primitives/portal';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { CatalogProvider } from '@/hooks/use-catalog';
import { I18nProvider } from '@/hooks/use-i18n';
import { TrackProvider } from '@/lib/analytics/hooks/use-track';
import { TagSheetHost } from '@/lib/tagging/components/tag-sheet-host';
import { openTagSheet, removeSheet } from '@/lib/tagging/stores/tag-sheet';
import { createTranslator } from '@/locales/translator';
import { openTestCatalog } from '@/test/fakes/test-catalog';

const backListeners = new Set();

/** Dispatches Android's Back, newest listener first. Returns whether a listener handled it. */
async function pressBack() {
    let isHandled = false;
    await act(async () => {
        isHandled = [...backListeners].reverse().some((listener) => listener());
    });
    return isHandled;
}

const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Add child'), name);

beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
        backListeners.add(listener);
        return { remove: () => backListeners.delete(listener) };
    });
    removeSheet();
    const { catalog, capture } = await openTestCatalog();
    const { photo } = await capture();
    render(
        <GestureHandlerRootView>
            <SafeAreaInsetsContext value={{ top: 24, bottom: 24, left: 0, right: 0 }}>
                <I18nProvider value={{ t: createTranslator('en') }}>
                    <CatalogProvider value={catalog}>
                        <TrackProvider value={jest.fn()}>
                            <TagSheetHost TextInput={BottomSheetTextInput}>
                                <Text>Library</Text>
                            </TagSheetHost>
                            <PortalHost />
                        </TrackProvider>
                    </CatalogProvider>
                </I18nProvider>
            </SafeAreaInsetsContext>
        </GestureHandlerRootView>
    );
    await act(async () => openTagSheet([photo.id]));
});

test('Back closes an unchanged Tag sheet', async () => {
    expect(screen.getByText('Tag children')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Tag children')).toBeNull();
});

test('Back propagates to the navigator only after the sheet has closed', async () => {
    expect(await pressBack()).toBe(true);
    expect(await pressBack()).toBe(false);
});

test('Back asks for confirmation while the field holds a name', async () => {
    typeName('Mia');
    await pressBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the confirmation dismisses the keyboard, which would cover its buttons', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    typeName('Mia');
    await act(async () => fireEvent.press(screen.getByLabelText('Close')));
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('Back closes the confirmation and keeps the typed name', async () => {
    typeName('Mia');
    await pressBack();
    await pressBack();
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.getByDisplayValue('Mia')).toBeOnTheScreen();
});
