import * as z from 'zod';

export const roleSchema = z.enum(['member', 'physio']);
export type AccountRole = z.infer<typeof roleSchema>;

export const reminderSlotSchema = z.enum(['morning', 'midday', 'evening']);
export type ReminderSlot = z.infer<typeof reminderSlotSchema>;

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(60, 'Use at most 60 characters')
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Use letters and ordinary punctuation');

export const accountSchema = z.object({
  id: z.uuid(),
  role: roleSchema,
  displayName: z.string().nullable(),
  reminderEnabled: z.boolean(),
  reminderSlot: reminderSlotSchema,
  timezone: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

/** `PATCH /account`. A role is never among the settings: only the back office gives one. */
export const accountSettingsSchema = z
  .strictObject({ reminderEnabled: z.boolean(), reminderSlot: reminderSlotSchema })
  .partial()
  .refine((settings) => Object.keys(settings).length > 0, 'Name a setting to change');
export type AccountSettings = z.infer<typeof accountSettingsSchema>;
