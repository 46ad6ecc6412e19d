// Runs a script so that whatever it started is stopped, however it ends.

const INTERRUPTED_EXIT_CODE = 130;

const stops: (() => Promise<unknown>)[] = [];
let exiting = false;

export function stopOnExit(stop: () => Promise<unknown>): void {
  stops.unshift(stop);
}

async function exit(code: number): Promise<void> {
  if (exiting) return;
  exiting = true;
  for (const stop of stops) await stop().catch(console.error);
  process.exit(code);
}

/** `main` may give an exit code. An error from it is printed as its one line. */
export function runScript(main: () => Promise<number | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exit(INTERRUPTED_EXIT_CODE));
  }
  main().then(
    (code) => exit(code ?? 0),
    (error: unknown) => {
      if (!exiting) console.error(error instanceof Error ? error.message : error);
      return exit(1);
    },
  );
}
