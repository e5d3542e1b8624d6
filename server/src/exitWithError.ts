/** Ends a command that could not start, with a one-line reason. */
export function exitWithError(error: Error): never {
    console.error(error.message);
    process.exit(1);
}
