import sharp from 'sharp';

const SIDE_PX = 1024;

async function drawIcons() {
    await (await logoOn('black', 0.64)).removeAlpha().toFile('assets/icon.png');
    // Android's masks keep only a centred circle, 61% of the side across.
    await (await logoOn('transparent', 0.46)).toFile('assets/adaptive-icon.png');
    await (await logoOn('transparent', 1)).toFile('assets/logo.png');
}

async function logoOn(background: string, shareOfSide: number) {
    const input = await sharp('assets/logo.svg')
        .resize(Math.round(SIDE_PX * shareOfSide))
        .toBuffer();
    return sharp({
        create: { width: SIDE_PX, height: SIDE_PX, channels: 4, background },
    }).composite([{ input }]);
}

drawIcons();
