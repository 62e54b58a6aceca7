import type { Catalog, PlanTemplate } from './catalog';
import { exerciseSchema, type Exercise } from './exercise';

const MEDIA_NAMES: Partial<Record<keyof Exercise, string>> = {
  videoKey: 'demonstration clip',
  mistakeVideoKey: 'mistake clip',
  thumbnailKey: 'thumbnail',
};

const differs = (before: unknown, after: unknown): boolean => JSON.stringify(before) !== JSON.stringify(after);

function exerciseChanges(id: string, before?: Exercise, after?: Exercise): string[] {
  if (!before || !after) return [`Exercise ${id}: ${after ? 'added' : 'removed'}`];
  return exerciseSchema
    .keyof()
    .options.filter((field) => differs(before[field], after[field]))
    .map((field) => {
      const change = `${field} ${JSON.stringify(before[field])} → ${JSON.stringify(after[field])}`;
      return `Exercise ${id}: ${field in MEDIA_NAMES ? `new ${MEDIA_NAMES[field]}` : change}`;
    });
}

function templateChanges(templates: readonly PlanTemplate[], after: PlanTemplate): string[] {
  const before = templates.find((one) => one.location === after.location && one.minutes === after.minutes);
  return (['weeks', 'days'] as const).flatMap((part) => {
    const numbers = after[part].flatMap((one, index) => (differs(before?.[part][index], one) ? index + 1 : []));
    if (numbers.length === 0) return [];
    return `Template ${after.location}, ${after.minutes} minutes: changed ${part}: ${numbers.join(', ')}`;
  });
}

/** One line for each difference. Both catalogs must come from `catalogSchema`, which orders their fields. */
export function describeCatalogChanges(before: Catalog, after: Catalog): string[] {
  const ids = [...new Set([...Object.keys(before.exercises), ...Object.keys(after.exercises)])].sort();
  const reviewer = after.review ? `${after.review.reviewer}, on ${after.review.reviewedOn}` : 'none';
  return [
    ...ids.flatMap((id) => exerciseChanges(id, before.exercises[id], after.exercises[id])),
    ...after.templates.flatMap((template) => templateChanges(before.templates, template)),
    ...(differs(before.tips, after.tips) ? [`Tips: changed, now ${after.tips.length} in all`] : []),
    ...(differs(before.review, after.review) ? [`Review: ${reviewer}`] : []),
  ];
}
