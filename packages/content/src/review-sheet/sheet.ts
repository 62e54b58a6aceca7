import {
  exerciseSchema,
  LOCATION_LABELS,
  TRIGGER_LABELS,
  withVariants,
  type Exercise,
  type ExerciseLibrary,
  type Tip,
} from '@back-and-neck/domain';
import { contentDigest } from '../digest';
import type { LoadedContent } from '../load';
import { exerciseCard } from './exercise-card';
import { framePage } from './frame';
import { html, type Markup } from './html';
import { templateTable } from './template-table';

/** Region by region, and each chain from hardest to easiest. */
function inChainOrder(library: ExerciseLibrary): Exercise[] {
  const all = Object.values(library);
  const hardest = exerciseSchema.shape.region.options.flatMap((region) =>
    all.filter((one) => one.region === region && !all.some((other) => other.easierVariantId === one.id)),
  );
  return [...new Set(hardest.flatMap(({ id }) => withVariants(library, [id])))];
}

function tipItem({ text, trigger, region }: Tip): Markup {
  const audience = [trigger && TRIGGER_LABELS[trigger], region && LOCATION_LABELS[region]].filter(Boolean);
  return html`<li><b>${audience.join(', ') || 'Everyone'}:</b> ${text}</li>`;
}

/** One page that needs no server and no other file. */
export function renderReviewSheet(content: LoadedContent): string {
  const { exercises, templates, tips, review } = content.catalog;
  const status = review
    ? `${review.reviewer} reviewed this content on ${review.reviewedOn}.`
    : 'No physiotherapist has reviewed this content.';
  const body = html`<p>${status} Its digest is <code>${contentDigest(content.catalog)}</code>.</p>
    <p><a href="#-exercises">Exercises</a> · <a href="#-templates">Templates</a> · <a href="#-tips">Tips</a></p>
    <h2 id="-exercises">Exercises</h2>
    ${inChainOrder(exercises).map((exercise) => exerciseCard(content, exercise))}
    <h2 id="-templates">Templates</h2>
    <p>With pain of 7 or 8 for over 12 weeks, each exercise in week 1 becomes its next easier variant.</p>
    ${templates.map((template) => templateTable(exercises, template))}
    <h2 id="-tips">Tips</h2>
    <article><ul>${tips.map(tipItem)}</ul></article>`;
  return framePage('Back & Neck: review sheet', body);
}
