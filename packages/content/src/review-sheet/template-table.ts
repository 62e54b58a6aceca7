import {
  exerciseIn,
  LOCATION_LABELS,
  totalSeconds,
  weekOfDay,
  type ExerciseLibrary,
  type PlanTemplate,
} from '@back-and-neck/domain';
import { exerciseLinks } from './exercise-card';
import { html, type Markup } from './html';

function dayRow(library: ExerciseLibrary, day: PlanTemplate['days'][number], dayNumber: number): Markup {
  const exercises = day.exerciseIds.map((id) => exerciseIn(library, id));
  return html`<tr>
    <th scope="row">${dayNumber}</th>
    <td>${day.title}${day.light ? ' (light)' : ''}</td>
    <td>${totalSeconds(library, day.exerciseIds)}&nbsp;s</td>
    <td>${exerciseLinks(exercises, ', ')}</td>
  </tr>`;
}

export function templateTable(library: ExerciseLibrary, template: PlanTemplate): Markup {
  const weeks = template.weeks.map(({ name, aim }, week) => {
    const rows = template.days.flatMap((day, index) =>
      weekOfDay(index + 1) === week + 1 ? dayRow(library, day, index + 1) : [],
    );
    return html`<tbody>
      <tr><th class="week" colspan="4" scope="rowgroup">Week ${week + 1}: ${name}. ${aim}</th></tr>
      ${rows}
    </tbody>`;
  });
  return html`<article>
    <h3>${LOCATION_LABELS[template.location]}, ${template.minutes} minutes</h3>
    <table>
      <thead><tr><th>Day</th><th>Title</th><th>Length</th><th>Exercises</th></tr></thead>
      ${weeks}
    </table>
  </article>`;
}
