import { idParamsSchema, sessionLogSchema } from '@back-and-neck/domain';
import * as z from 'zod';
import type { Routes } from '../../context';
import { notFound, Refusal } from '../../http/refusal';
import { prepareSaveLog } from './queries';

export const sessionLogRoutes: Routes = async (app) => {
  const saveLog = prepareSaveLog(app.db);

  // It checks neither order, access nor the plan's status: work that was done always counts.
  app.put(
    '/session-logs/:id',
    {
      schema: {
        summary: 'Store a session with its pain events. A repeated or older copy changes nothing',
        params: idParamsSchema,
        body: sessionLogSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, params, body }, reply) => {
      if (params.id !== body.id)
        throw new Refusal(400, 'invalid_request', "The path must name the log's own id.");
      if (!(await saveLog(caller.id, body))) throw notFound('This session belongs to none of your plans.');
      return reply.status(204).send();
    },
  );
};
