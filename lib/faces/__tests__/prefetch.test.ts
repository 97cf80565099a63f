import { setTimeout as sleep } from 'node:timers/promises';
import { consumePrefetched } from '../images/prefetch';

test('consumes results in item order, whichever load finishes first', async () => {
    const consumed = [];
    const load = (delayMs) => sleep(delayMs, `loaded ${delayMs}`);

    await consumePrefetched([20, 0], load, async (_, loaded) => consumed.push(loaded));

    expect(consumed).toEqual(['loaded 20', 'loaded 0']);
});

test('rejects only after every load has settled', async () => {
    const onLoaded = jest.fn();
    const load = (name) =>
        name === 'corrupt' ? Promise.reject(new Error(name)) : sleep(20).then(onLoaded);

    await expect(consumePrefetched(['corrupt', 'slow'], load, jest.fn())).rejects.toThrow(
        'corrupt'
    );

    expect(onLoaded).toHaveBeenCalled();
});
