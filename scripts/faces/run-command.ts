/** Calls `command` with the command-line arguments. An error prints its message and exits with 1. */
export async function runCommand(
    usage: string,
    command: (directory: string, ...otherDirectories: string[]) => Promise<void>
): Promise<void> {
    try {
        const [directory, ...otherDirectories] = process.argv.slice(2);
        if (!directory) throw new Error(`Usage: ${usage}`);
        await command(directory, ...otherDirectories);
    } catch (error) {
        reportFailure(error);
    }
}

export function reportFailure(error: unknown): void {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
}
