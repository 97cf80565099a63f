/**
 * LiteRT's WebAssembly module writes every log level to stderr, which reaches `console.error`.
 * Call this before the module loads: it drops the INFO and WARNING lines through Emscripten's
 * `Module.printErr` option.
 */
export function logOnlyLiteRtErrors(): void {
    Object.assign(globalThis, {
        Module: {
            printErr(line: string) {
                if (!/^(INFO|WARNING):/.test(line)) console.error(line);
            },
        },
    });
}
