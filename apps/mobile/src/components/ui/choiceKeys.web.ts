import type { KeyboardEvent } from 'react';

const ARROW_STEPS: Record<string, number> = { ArrowUp: -1, ArrowLeft: -1, ArrowDown: 1, ArrowRight: 1 };

function radioBeside(radio: HTMLElement, step: number): HTMLElement | undefined {
  const radios = [
    ...(radio.closest('[role=radiogroup]')?.querySelectorAll<HTMLElement>('[role=radio]') ?? []),
  ];
  return radios.at((radios.indexOf(radio) + step) % radios.length);
}

/** The keys of a browser's own inputs: the space bar chooses, and the arrows go round a group of radios. */
export function choiceKeys(choose: () => void, arrowsChoose: boolean): object {
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      const step = ARROW_STEPS[event.key];
      const neighbour = step && radioBeside(event.currentTarget, step);
      if (neighbour) {
        event.preventDefault();
        neighbour.focus();
        if (arrowsChoose) neighbour.click();
      } else if (event.key === ' ' && !event.repeat) {
        event.preventDefault();
        choose();
      }
    },
  };
}
