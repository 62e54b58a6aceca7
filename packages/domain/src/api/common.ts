import * as z from 'zod';

/** The app names its IANA zone in this header on every call. The server keeps the latest. */
export const TIME_ZONE_HEADER = 'x-time-zone';

/** The body of every 4xx and 5xx reply. `message` is fit to show, and `code` is for programs. */
export const problemSchema = z.object({ code: z.string(), message: z.string() });
export type Problem = z.infer<typeof problemSchema>;

export const idParamsSchema = z.object({ id: z.uuid() });
