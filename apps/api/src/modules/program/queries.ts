import {
  describePlan,
  type IntakeAnswers,
  type IntakeRecord,
  type LocalDate,
  type PlanContent,
  type Program,
} from '@back-and-neck/domain';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { intakes, planDays, plans } from '../../db/schema/program';
import { catalogOfVersion } from '../content/queries';
import { readProgram } from './document-queries';

interface NewPlan {
  userId: string;
  intakeId: string;
  contentVersion: number;
  startDate: LocalDate | null;
  exerciseIdsByDay: string[][];
}

const { location, intensity, duration, triggers, redFlags, minutesPref } = intakes;
const answerColumns = { location, intensity, duration, triggers, redFlags, minutesPref };

const currentPlanOf = (userId: string): SQL | undefined =>
  and(eq(plans.userId, userId), isNull(plans.replacedOn));

/** False when an intake with this id is stored already. */
export async function insertIntake(db: Database, userId: string, intake: IntakeRecord): Promise<boolean> {
  const { answers, ...facts } = intake;
  const inserted = await db
    .insert(intakes)
    .values({ ...facts, ...answers, userId })
    .onConflictDoNothing()
    .returning({ id: intakes.id });
  return inserted.length > 0;
}

export async function readAnswers(
  db: Database,
  userId: string,
  intakeId: string,
): Promise<IntakeAnswers | undefined> {
  const [answers] = await db
    .select(answerColumns)
    .from(intakes)
    .where(and(eq(intakes.id, intakeId), eq(intakes.userId, userId)));
  return answers;
}

/** Call in a transaction, so that the member never has two plans or none. */
export async function replaceCurrentPlan(tx: Database, newPlan: NewPlan, today: LocalDate): Promise<void> {
  const { exerciseIdsByDay, ...plan } = newPlan;
  const planId = crypto.randomUUID();
  await tx.update(plans).set({ replacedOn: today }).where(currentPlanOf(plan.userId));
  await tx.insert(plans).values({ ...plan, id: planId });
  await tx
    .insert(planDays)
    .values(exerciseIdsByDay.map((exerciseIds, index) => ({ planId, dayNumber: index + 1, exerciseIds })));
}

/** Starts a plan that was made while access was locked. Any other plan keeps its date. */
export async function startWaitingPlan(db: Database, userId: string, today: LocalDate): Promise<void> {
  await db
    .update(plans)
    .set({ startDate: today })
    .where(and(currentPlanOf(userId), isNull(plans.startDate)));
}

async function readContentWhere(db: Database, onePlan: SQL | undefined): Promise<PlanContent | null> {
  const days = await db
    .select({
      id: plans.id,
      version: plans.contentVersion,
      answers: answerColumns,
      exerciseIds: planDays.exerciseIds,
    })
    .from(plans)
    .innerJoin(intakes, eq(intakes.id, plans.intakeId))
    .innerJoin(planDays, eq(planDays.planId, plans.id))
    .where(onePlan)
    .orderBy(planDays.dayNumber);
  const [plan] = days;
  if (!plan) return null;
  const catalog = await catalogOfVersion(db, plan.version);
  return describePlan(
    plan.id,
    catalog,
    plan.answers,
    days.map((day) => day.exerciseIds),
  );
}

export function readPlanContent(db: Database, userId: string, planId: string): Promise<PlanContent | null> {
  return readContentWhere(db, and(eq(plans.userId, userId), eq(plans.id, planId)));
}

export function readCurrentPlanContent(db: Database, userId: string): Promise<PlanContent | null> {
  return readContentWhere(db, currentPlanOf(userId));
}

/** The content is read by the program's own plan id, so the two agree even during a retake. */
export async function readProgramWithPlan(
  db: Database,
  userId: string,
): Promise<{ program: Program; planContent: PlanContent | null }> {
  const program = await readProgram(db, userId);
  const [plan] = program.plans;
  return { program, planContent: plan ? await readPlanContent(db, userId, plan.id) : null };
}
