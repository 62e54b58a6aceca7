import {
  dateOfDay,
  LOCATION_LABELS,
  PLAN_DAYS,
  type DayOutline,
  type MemberPlan,
  type PlanContent,
} from '@back-and-neck/domain';
import { writtenDate } from '@/components/shared/dateWords';

export function planName({ answers }: MemberPlan): string {
  return `${LOCATION_LABELS[answers.location]} · ${answers.minutesPref} minutes a day`;
}

export function planDates({ startDate, replacedOn }: MemberPlan): string {
  if (!startDate) return replacedOn ? 'Never started' : 'Begins when you unlock it';
  const lastDate = dateOfDay(startDate, PLAN_DAYS);
  return `${writtenDate(startDate)} to ${writtenDate(replacedOn && replacedOn < lastDate ? replacedOn : lastDate)}`;
}

export function weekName(content: PlanContent, week: number): string {
  return `Week ${week} · ${content.weeks[week - 1]?.name}`;
}

export function daySummary({ title, minutes }: DayOutline): string {
  return `${title} · ${minutes} min`;
}
