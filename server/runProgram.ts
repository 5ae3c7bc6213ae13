/** Runs an entry point. A failure prints one line and exits with status 1. */
export function runProgram(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
