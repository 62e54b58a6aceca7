import * as z from 'zod';
import type { Routes } from '../../context';
import { reachDatabase } from './queries';

export const healthRoutes: Routes = async (app) => {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await reachDatabase(app.db);
      return { status: 'ok' as const };
    },
  );
};
