// When the widget next asks the server for news.
import { MINUTE_MS, SECOND_MS } from '../../domain/durations';

interface Attention {
  open: boolean;
  /** The page is in a background tab. */
  hidden: boolean;
  /** Since the last message, or the visitor's last use of the panel. */
  quietMs: number;
}

export function pollDelayMs({ open, hidden, quietMs }: Attention): number {
  const idle = quietMs > 10 * MINUTE_MS;
  if (hidden) return idle ? 5 * MINUTE_MS : 30 * SECOND_MS;
  if (!open) return idle ? 30 * SECOND_MS : 5 * SECOND_MS;
  if (idle) return 10 * SECOND_MS;
  return quietMs > 15 * SECOND_MS ? 2 * SECOND_MS : SECOND_MS / 2;
}

/** Repeats `round`, never two at once. The function that it returns brings the next one forward. */
export function repeat(round: () => Promise<void>, delayMs: () => number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = false;
  let wanted = false;

  async function run(): Promise<void> {
    running = true;
    wanted = false;
    await round();
    running = false;
    timer = setTimeout(wake, wanted ? 0 : delayMs());
  }

  function wake(): void {
    clearTimeout(timer);
    if (running) wanted = true;
    else void run();
  }

  return wake;
}
