import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { readExerciseFiles } from '@back-and-neck/content';
import { InvalidArgumentError, program } from 'commander';
import { faultsOf } from './checks/check';
import { renderChanged } from './commands/render';
import { printPlaces } from './commands/where';
import { CONTENT_DIR, drawnAmong, readAnimation, readPresets, type Animation } from './library';
import { contactSheet, type SheetOptions } from './output/contact-sheet';

function count(text: string): number {
  if (!/^[1-9]\d{0,3}$/.test(text)) throw new InvalidArgumentError('Expected a whole number from 1 to 9999.');
  return Number(text);
}

/** The named exercises, or all that are drawn. */
function animationsOf(ids: string[]): Animation[] {
  const exercises = readExerciseFiles(CONTENT_DIR);
  const presets = readPresets(CONTENT_DIR);
  const named = ids.map(
    (id) =>
      exercises.find((exercise) => exercise.id === id) ?? program.error(`No exercise is named "${id}".`),
  );
  return (ids.length > 0 ? named : drawnAmong(exercises)).map((exercise) =>
    readAnimation(CONTENT_DIR, exercise, presets),
  );
}

program.name('npm run clips --').description('Draws the exercise clips from the poses in content/poses.');

program
  .command('render [exercises...]', { isDefault: true })
  .description('draw the clips that are missing or out of date')
  .option('-j, --jobs <count>', 'how many to draw at once', count, availableParallelism())
  .action((ids: string[], { jobs }: { jobs: number }) => renderChanged(CONTENT_DIR, animationsOf(ids), jobs));

program
  .command('check [exercises...]')
  .description('list the faults in the poses')
  .action((ids: string[]) => {
    for (const animation of animationsOf(ids)) {
      const faults = faultsOf(animation).map(({ message }) => `\n  ${message}`);
      console.log(`${animation.exercise.id}:${faults.join('') || ' ok'}`);
      if (faults.length > 0) process.exitCode = 1;
    }
  });

program
  .command('sheet [exercises...]')
  .description('draw key frames beside the written steps')
  .option('-o, --out <file>', 'the PNG to write', 'contact-sheet.png')
  .option('-w, --width <pixels>', 'the width of each picture', count, 340)
  .option('-f, --frames <count>', 'show this many evenly spaced frames of each clip', count)
  .action((ids: string[], options: SheetOptions & { out: string }) => {
    writeFileSync(options.out, contactSheet(animationsOf(ids), options));
    console.log(`Wrote ${options.out}.`);
  });

program
  .command('where <exercise>')
  .description('print the place of each landmark, in metres')
  .action((id: string) => animationsOf([id]).forEach(printPlaces));

await program.parseAsync().catch((error: Error) => program.error(error.message));
