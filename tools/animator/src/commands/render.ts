import { SingleBar } from 'cli-progress';
import { Tinypool } from 'tinypool';
import type { Animation } from '../library';
import { staleOutputs } from '../output/freshness';

export async function renderChanged(dir: string, animations: Animation[], jobs: number): Promise<void> {
  const stale = animations.filter((animation) => staleOutputs(dir, animation).length > 0);
  if (stale.length === 0) return console.log('The clips are up to date.');
  const threads = Math.min(jobs, stale.length);
  const filename = new URL('../output/worker.js', import.meta.url).href;
  const pool = new Tinypool({ filename, minThreads: threads, maxThreads: threads });
  const progress = new SingleBar({ format: '{bar} {value}/{total} exercises, {duration_formatted}' });
  progress.start(stale.length, 0);
  try {
    await Promise.all(
      stale.map((animation) => pool.run({ dir, animation }).then(() => progress.increment())),
    );
  } finally {
    progress.stop();
    await pool.destroy();
  }
  console.log(`Drew ${stale.map(({ exercise }) => exercise.id).join(', ')}.`);
}
