import {
  idParamsSchema,
  intakeReplySchema,
  intakeRequestSchema,
  planContentSchema,
  programSchema,
} from '@back-and-neck/domain';
import type { Routes } from '../../context';
import { notFound } from '../../http/refusal';
import { prepareProgramJson } from './document-queries';
import { readPlanContent, readProgramWithPlan } from './queries';
import { takeIntake } from './take-intake';

export const programRoutes: Routes = async (app) => {
  const readProgramJson = prepareProgramJson(app.db);

  app.get(
    '/program',
    {
      schema: {
        summary: "The caller's account, access, plans and session logs",
        response: { 200: programSchema },
      },
    },
    // Fastify sends JSON text as it is. The tests hold it to the schema.
    async (request, reply) =>
      reply.type('application/json').send((await readProgramJson(request.caller.id)) as never),
  );

  app.get(
    '/plans/:id',
    {
      config: { role: 'member' },
      schema: {
        summary: "The days and exercises of one of the caller's plans, which never change",
        params: idParamsSchema,
        response: { 200: planContentSchema },
      },
    },
    async ({ caller, params }) => {
      const content = await readPlanContent(app.db, caller.id, params.id);
      if (!content) throw notFound('You have no such plan.');
      return content;
    },
  );

  app.post(
    '/intakes',
    {
      config: { role: 'member' },
      schema: {
        summary: 'Store the six answers and, unless they call for a doctor, make a new plan',
        body: intakeRequestSchema,
        response: { 200: intakeReplySchema },
      },
    },
    async ({ caller, body }) => {
      await takeIntake(app.db, caller, body, app.clock());
      return readProgramWithPlan(app.db, caller.id);
    },
  );
};
