import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { closeClassrooms, openClassroom } from '@/test/fakes/classroom';
import { pressButton, renderApp } from '@/test/phone/render-app';

jest.useFakeTimers({ advanceTimers: true });

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

beforeEach(async () => {
    announce.mockClear();
    const classroom = await openClassroom();
    await classroom.shoot([]);
    await classroom.finishBackgroundWork();
    closeClassrooms();
    await renderApp(classroom.files.relaunch());
    for (const name of ['Library', 'Select', /^Photo, /]) await pressButton(name);
});

test('the selected count is a live region', () => {
    expect(screen.getByText('1 selected')).toHaveProp('aria-live', 'polite');
});

test('each selected count is announced explicitly on iOS only', () => {
    const messages = announce.mock.calls.map(([message]) => message);
    expect(messages).toEqual(Platform.select({ ios: ['0 selected', '1 selected'], android: [] }));
});
