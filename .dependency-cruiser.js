const SHIPPED = '^(index\\.ts|(app|components|device|hooks|lib|locales|stores|theme|types|utils)/)';
const FEATURES = '^lib/(?!catalog/|faces/)';

/** From the top down. Each may import only those after it. */
const LAYERS = [
    '^(index\\.ts|device/)',
    '^app/',
    FEATURES,
    '^(components|hooks|stores|types)/',
    '^lib/faces/',
    '^lib/catalog/',
    '^(locales|theme|utils)/',
];

const forbid = (name, from, to) => ({
    name,
    severity: 'error',
    from: { path: from, pathNot: '__tests__' },
    to,
});

module.exports = {
    forbidden: [
        forbid('no-cycles', '.', { circular: true }),
        {
            name: 'no-cycles-between-features',
            severity: 'error',
            scope: 'folder',
            from: { path: '^lib/[^/]+$' },
            to: { circular: true },
        },
        forbid('tooling-never-ships', SHIPPED, { path: '^(bench|dev|scripts|test)/|__tests__' }),
        forbid('no-react-in-the-core', '^lib/(catalog|faces)/', {
            path: 'node_modules/(@types/)?(react|expo)',
        }),
        ...LAYERS.slice(1).map((layer, above) =>
            forbid('imports-point-down', layer, { path: LAYERS.slice(0, above + 1) })
        ),
    ],
    options: {
        doNotFollow: { path: 'node_modules' },
        exclude: { path: '^(android|ios|dev/(dist|public)|test-results)/' },
        tsConfig: { fileName: 'tsconfig.json' },
        tsPreCompilationDeps: true,
    },
};
