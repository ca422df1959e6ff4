function flushed(output: NodeJS.WriteStream): Promise<unknown> {
  return new Promise((resolve) => output.on('error', resolve).write('', resolve));
}

/** Runs an entry point, and reports its failure as a sentence and an exit code. */
export function runCommand(command: () => Promise<void>): void {
  command().catch(async (error: unknown) => {
    // Exiting drops whatever a pipe's reader has not taken yet.
    await flushed(process.stdout);
    console.error(error instanceof Error ? error.message : error);
    await flushed(process.stderr);
    process.exit(1);
  });
}
