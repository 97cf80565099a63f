import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DevicePager } from '../pager';

jest.mock('react-native-pager-view', () => ({ __esModule: true, default: 'PagerView' }));

function mount(changes = {}) {
    const props = {
        pages: [false, <Text key="b">b</Text>, false],
        initialPage: 1,
        swipeEnabled: true,
        onSelect: jest.fn(),
        onSettle: jest.fn(),
        ...changes,
    };
    render(<DevicePager {...props} />);
    return props;
}

const send = (name, nativeEvent) => fireEvent(screen.root, name, { nativeEvent });

test('opens on the given page, and can turn swiping off', () => {
    mount({ swipeEnabled: false });
    expect(screen.root.props).toMatchObject({ initialPage: 1, scrollEnabled: false });
});

test('keeps the same native page for each place, empty or not, as the content moves on', () => {
    const props = mount();
    const before = screen.root.children;
    screen.rerender(<DevicePager {...props} pages={[false, false, <Text key="c">c</Text>]} />);
    expect(screen.root.children.map((page, at) => page === before[at])).toEqual([true, true, true]);
    expect(screen.queryByText('b')).toBeNull();
    expect(screen.getByText('c')).toBeOnTheScreen();
});

test('reports a page when it is chosen and again at rest, in Android’s order of events', () => {
    const { onSelect, onSettle } = mount();
    send('pageScrollStateChanged', { pageScrollState: 'dragging' });
    send('pageScroll', { position: 1, offset: 0.6 });
    send('pageScrollStateChanged', { pageScrollState: 'settling' });
    send('pageSelected', { position: 2 });
    expect(onSelect.mock.calls).toEqual([[2]]);
    expect(onSettle).not.toHaveBeenCalled();
    send('pageScroll', { position: 2, offset: 0 });
    send('pageScrollStateChanged', { pageScrollState: 'idle' });
    expect(onSettle.mock.calls).toEqual([[2]]);
});

test('knows the resting page when iOS goes idle before it reports the selection', () => {
    const { onSettle } = mount();
    send('pageScroll', { position: 0, offset: 0 });
    send('pageScrollStateChanged', { pageScrollState: 'idle' });
    expect(onSettle.mock.calls).toEqual([[0]]);
});
