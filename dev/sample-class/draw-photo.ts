import type { Box } from '@/lib/catalog/records';

export interface Shot {
    /** Names, from left to right. */
    children: readonly string[];
    /** Each number gives another picture of the same children. */
    take?: number;
    landscape?: boolean;
}

export interface Drawing {
    svg: string;
    /** Pixels. */
    width: number;
    height: number;
    /** In the order of the shot's children. */
    faces: { name: string; box: Box }[];
}

export function drawPhoto({ children, take = 0, landscape }: Shot): Drawing {
    const [width, height] = landscape ? [1600, 1200] : [1200, 1600];
    const radius = width / (children.length + 1) / 2.4;
    const heads = children.map((name, place) => ({
        name,
        x: (width * (place + 1)) / (children.length + 1),
        y: height * 0.45,
    }));
    const figures = heads.map(
        ({ x, y }, place) => `<g transform="translate(${x} ${y}) scale(${radius / 100})">
            <rect x="-95" y="90" width="190" height="500" rx="80" fill="hsl(${place * 70} 60% 55%)"/>
            <circle cy="-18" r="108" fill="#4A2C1A"/><circle cy="8" r="94" fill="#E9B58E"/>
            <circle cx="-34" r="10"/><circle cx="34" r="10"/>
            <path d="M-30 48Q0 78 30 48Z" fill="#A33"/></g>`
    );
    return {
        width,
        height,
        svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
            <rect width="100%" height="100%" fill="hsl(${40 + take * 47} 60% 80%)"/>
            <rect y="70%" width="100%" height="30%" fill="#D9A86C"/>${figures.join('')}</svg>`,
        faces: heads.map(({ name, x, y }) => ({
            name,
            box: {
                x: (x - radius) / width,
                y: (y - radius) / height,
                w: (2 * radius) / width,
                h: (2 * radius) / height,
            },
        })),
    };
}

export function toDataUri({ svg }: Drawing): string {
    return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
