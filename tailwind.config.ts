import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { type Palette, palettes } from './theme/colors';

export default {
    content: [`${__dirname}/{app,components,lib}/**/*.{ts,tsx}`],
    presets: [require('nativewind/preset')],
    theme: {
        extend: {
            colors: Object.fromEntries(
                Object.keys(palettes.light).map((role) => [
                    role,
                    `rgb(var(--${role}) / <alpha-value>)`,
                ])
            ),
        },
    },
    plugins: [
        plugin(({ addBase }) =>
            addBase({
                ':root': cssVariables(palettes.light),
                '@media (prefers-color-scheme: dark)': { ':root': cssVariables(palettes.dark) },
            })
        ),
    ],
} satisfies Config;

function cssVariables(palette: Palette) {
    return Object.fromEntries(
        Object.entries(palette).map(([role, hex]) => [
            `--${role}`,
            [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16)).join(' '),
        ])
    );
}
