import { act, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { processColor, StyleSheet } from 'react-native';
import { getWarnings } from 'react-native-css-interop/test';
import { removeSheet } from '@/lib/tagging/stores/tag-sheet';
import { closeClassrooms, openClassroom } from '@/test/fakes/classroom';
import { findHostElements, pressButton, renderApp } from '@/test/phone/render-app';
import { palettes } from '@/theme/colors';

jest.useFakeTimers({ advanceTimers: true });

/** Mia has 3 reference faces, 1 pending suggestion and 1 partly tagged photo. */
async function createFixtureFiles() {
    const classroom = await openClassroom();
    const mia = { look: [1, 0] };
    const miaId = await classroom.teach('Mia', mia);
    await classroom.tag([await classroom.shoot([mia, { look: [0, 1] }])], miaId);
    await classroom.shoot([mia]);
    await classroom.finishBackgroundWork();
    closeClassrooms();
    return classroom.files.relaunch();
}

afterEach(() => act(removeSheet));

const SCREENS = [
    { name: 'Camera', buttons: [], expectedButton: 'Take photo' },
    { name: 'Viewer', buttons: ['Last photo'], expectedButton: 'Share' },
    { name: 'Viewer faces', buttons: ['Last photo', /^Faces/], expectedButton: /^Face 1/ },
    { name: 'Tag sheet', buttons: ['Last photo', 'Tag'], expectedButton: 'Save' },
    { name: 'Delete dialog', buttons: ['Last photo', 'Delete'], expectedButton: 'Cancel' },
    { name: 'Library', buttons: ['Library'], expectedButton: /^Photo, .*untagged/ },
    { name: 'Children', buttons: ['Library', 'Children'], expectedButton: 'Mia, 4 photos' },
    { name: 'Child', buttons: ['Library', 'Children', /^Mia/], expectedButton: /^Reference face/ },
    { name: 'Suggestions', buttons: ['Library', /^Suggestions/], expectedButton: /^Reject/ },
    {
        name: 'Unnamed faces',
        buttons: ['Library', /^Suggestions/, /unnamed faces/],
        expectedButton: /^Photo, .*Mia/,
    },
    { name: 'Settings', buttons: ['Library', 'Settings'], expectedButton: 'Export all' },
];

describe.each(SCREENS)('$name', ({ buttons, expectedButton }) => {
    beforeEach(async () => {
        await renderApp(await createFixtureFiles());
        for (const name of buttons) await pressButton(name);
    });

    test('mounts', () => {
        expect(screen.getAllByRole('button', { name: expectedButton })[0]).toBeOnTheScreen();
    });

    test('has a native style for every className', () => {
        const classNames = findHostElements((props) => props.className).map(
            ({ props }) => props.className
        );
        // Lucide sets a className of its own on each icon.
        expect(classNames.filter((className) => !className.startsWith('lucide '))).toEqual([]);
        expect(Object.fromEntries(getWarnings())).toEqual({});
    });
});

test('the first-run card leads to the Camera', async () => {
    await renderApp(await createFixtureFiles(), { onboardingSeen: false });
    await pressButton('Get started');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a dialog hides the screen behind it from screen readers', async () => {
    await renderApp(await createFixtureFiles());
    await pressButton('Last photo');
    await pressButton('Delete');
    const hiddenViews = findHostElements((props) => props['aria-hidden']);
    const shareButton = screen.getByText('Share', { includeHiddenElements: true });
    expect(hiddenViews[0]).toContainElement(shareButton);
});

test.each(['light', 'dark'])('native text takes its color from the %s palette', async (scheme) => {
    await renderApp(await createFixtureFiles());
    await pressButton('Library');
    act(() => colorScheme.set(scheme));
    const { color } = StyleSheet.flatten(
        screen.getByRole('heading', { name: 'Library' }).props.style
    );
    expect(processColor(color)).toBe(processColor(palettes[scheme].foreground));
});
