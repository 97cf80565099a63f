/** Runs a command that takes folders, and turns a failure into one line and an exit code. */
export function runCommand(
    usage: string,
    command: (folder: string, ...more: string[]) => Promise<void>
): void {
    const [folder, ...more] = process.argv.slice(2);
    const running = folder ? command(folder, ...more) : Promise.reject(`Usage: ${usage}`);
    running.catch((error) => {
        console.error(String(error));
        process.exitCode = 1;
    });
}
