import { z } from 'zod';

export const CHECK_FREQUENCIES = [15, 30, 60] as const;

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  completion: z.boolean(),
  failure: z.boolean(),
  statusChange: z.boolean(),
  frequencyMin: z.literal(CHECK_FREQUENCIES),
  /** Local "HH:MM" times; null when quiet hours are off. */
  quietHours: z
    .object({ start: clockTimeSchema, end: clockTimeSchema })
    .nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type QuietHours = NonNullable<Settings['quietHours']>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  completion: true,
  failure: true,
  statusChange: true,
  frequencyMin: 15,
  quietHours: null,
};
