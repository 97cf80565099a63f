import fc from 'fast-check';
import { createFileNamer } from '../utils/file-names';

const namesOf = (times) => times.map((takenAt) => ({ takenAt })).map(createFileNamer());

test('a name shows the clock of the place where the photo was taken', () => {
    expect(namesOf(['2024-09-12T09:30:59.999+02:00', '2024-12-31T23:59:00.000-08:00'])).toEqual([
        'photo-20240912-0930.jpg',
        'photo-20241231-2359.jpg',
    ]);
});

test('a minute that comes twice, as when summer time ends, still gives different names', () => {
    expect(
        namesOf([
            '2024-10-27T02:30:00.000+02:00',
            '2024-10-27T02:31:00.000+02:00',
            '2024-10-27T02:30:00.000+01:00',
            '2024-10-27T02:30:01.000+01:00',
        ])
    ).toEqual([
        'photo-20241027-0230.jpg',
        'photo-20241027-0231.jpg',
        'photo-20241027-0230-2.jpg',
        'photo-20241027-0230-3.jpg',
    ]);
});

test('names never collide, and hold nothing but a time and a number', () => {
    const start = fc.date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true });
    fc.assert(
        fc.property(start, fc.array(fc.nat(180_000), { maxLength: 60 }), (first, delaysMs) => {
            const times = delaysMs.map((delay) => first.getTime() + delay);
            const names = namesOf(times.map((time) => new Date(time).toISOString()));
            expect(new Set(names).size).toBe(names.length);
            for (const name of names) expect(name).toMatch(/^photo-\d{8}-\d{4}(-\d+)?\.jpg$/);
            const minutes = new Set(times.map((time) => Math.floor(time / 60_000)));
            const plainNames = names.filter((name) => /^photo-\d{8}-\d{4}\.jpg$/.test(name));
            expect(plainNames).toHaveLength(minutes.size);
        })
    );
});
