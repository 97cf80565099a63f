/** A JPEG's header and then `content` in place of pixels: measurable, though not drawable. */
export function fakeJpeg({ width = 3024, height = 4032, content = '' } = {}): Uint8Array {
    const word = (value: number) => [value >> 8, value & 0xff];
    const start = [0xff, 0xd8, 0xff, 0xe0, ...word(4), 0, 0];
    const frame = [0xff, 0xc0, ...word(11), 8, ...word(height), ...word(width), 1, 1, 0x11, 0];
    return Uint8Array.from([...start, ...frame, ...new TextEncoder().encode(content), 0xff, 0xd9]);
}
