import { SaveError } from '@/lib/catalog/save-error';
import { closeClassrooms, openClassroom } from '@/test/fakes/classroom';
import { createReviewList, FIRST_CARDS } from '../stores/review-list';
import { stateOf } from '../utils/card';
import { saveDecision } from '../utils/decisions';

const MIA = { look: [1] };

afterEach(closeClassrooms);

async function openList(pendingCount) {
    const room = await openClassroom();
    const mia = await room.teach('Mia', MIA);
    for (let day = 1; day <= pendingCount; day++) await room.shoot([MIA], day);
    await room.finishBackgroundWork();
    const list = createReviewList(room.catalog);
    room.catalog.subscribe(list.noteChanges);
    const group = () => list.store.getState().groups[0];
    return {
        ...room,
        mia,
        list,
        group,
        states: () => group().cards.map((card) => stateOf(room.catalog, card)),
        arrivalCount: () => list.store.getState().arrivalCounts.get(mia) ?? 0,
        acceptAll: () => saveDecision(room.catalog, 'accepted', list.pendingFor(mia)),
        async addArrival() {
            const photoId = await room.shoot([MIA], 1);
            await room.finishBackgroundWork();
            return photoId;
        },
    };
}

test('a newcomer is counted, and neither listed nor accepted until she asks for it', async () => {
    const screen = await openList(2);
    const photoId = await screen.addArrival();
    expect(screen.arrivalCount()).toBe(1);
    await screen.acceptAll();
    expect(screen.states()).toEqual(['accepted', 'accepted']);
    expect(screen.pending()).toMatchObject([{ photoId }]);

    screen.list.relist();
    expect(screen.group().cards).toMatchObject([{ photo: { id: photoId } }]);
    expect(screen.arrivalCount()).toBe(0);
});

test('a withdrawn card keeps its place, and takes its suggestion back', async () => {
    const screen = await openList(2);
    await screen.addArrival();
    const referenceId = screen.catalog.newest(`reference:${screen.mia}`).photo.id;
    await screen.untag([referenceId], screen.mia);
    await screen.finishBackgroundWork();
    expect([screen.states(), screen.arrivalCount()]).toEqual([['withdrawn', 'withdrawn'], 0]);

    await screen.tag([referenceId], screen.mia);
    await screen.finishBackgroundWork();
    expect([screen.states(), screen.arrivalCount()]).toEqual([['pending', 'pending'], 1]);
});

test('a long group is read only as far as its fold, and unfolds without newcomers', async () => {
    const screen = await openList(FIRST_CARDS + 10);
    const entry = jest.spyOn(screen.catalog, 'entry');
    screen.list.relist();
    expect(entry).toHaveBeenCalledTimes(FIRST_CARDS + 1);
    const { cards, isFolded } = screen.group();
    expect([cards.length, isFolded]).toEqual([FIRST_CARDS, true]);

    await screen.addArrival();
    screen.list.unfold(screen.mia);
    expect(screen.group().cards.slice(0, FIRST_CARDS)).toEqual(cards);
    expect([screen.group().cards.length, screen.group().isFolded]).toEqual([
        FIRST_CARDS + 10,
        false,
    ]);
});

test('Accept all reaches past the fold, and its Undo brings nothing back as new', async () => {
    const screen = await openList(FIRST_CARDS + 10);
    const before = screen.entries();
    const { count, undo } = await screen.acceptAll();
    expect(count).toBe(FIRST_CARDS + 10);
    await screen.finishBackgroundWork();
    await undo();
    await screen.finishBackgroundWork();
    expect(screen.entries()).toEqual(before);
    expect(screen.arrivalCount()).toBe(0);
});

test('suggestions that return after their fold was removed count as arrivals', async () => {
    const screen = await openList(FIRST_CARDS + 3);
    const { undo } = await screen.acceptAll();
    screen.list.unfold(screen.mia);
    await undo();
    expect(screen.group().isFolded).toBe(false);
    expect(screen.arrivalCount()).toBe(3);
    expect(screen.list.pendingFor(screen.mia)).toHaveLength(FIRST_CARDS);
});

test('an Accept all that fails partway can be undone for the days that were saved', async () => {
    const screen = await openList(5);
    const before = screen.entries();
    screen.files.intercept = () => (screen.pending().length === 3 ? 'fail' : undefined);
    const { count, error, undo } = await screen.acceptAll();
    expect({ count, error }).toEqual({ count: 2, error: expect.any(SaveError) });

    screen.files.intercept = () => undefined;
    await undo();
    expect(screen.entries()).toEqual(before);
});

test('Undo brings back no deleted photo or child', async () => {
    const screen = await openList(2);
    const { undo } = await screen.acceptAll();
    await screen.catalog.deletePhotos([screen.group().cards[0].photo.id]);
    await screen.catalog.deleteChild(screen.mia);
    const before = screen.entries();
    await undo();
    expect(screen.entries()).toEqual(before);
    expect(screen.catalog.children()).toEqual([]);
});

test('of two quick taps on one card only the first counts', async () => {
    const screen = await openList(1);
    const [first, second] = await Promise.all(
        ['rejected', 'accepted'].map((verdict) =>
            saveDecision(screen.catalog, verdict, screen.pending())
        )
    );
    expect([first.count, second.count]).toEqual([1, 0]);
    expect(screen.states()).toEqual(['rejected']);
});
