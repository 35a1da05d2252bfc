import { z } from 'zod';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.5] as const;
export type TextScale = (typeof TEXT_SCALES)[number];

export const MAX_SPOILER_KEYWORDS = 100;

const hourSchema = z.int().min(0).max(23);

/** The shape of settings in storage and in a backup. Fields with a default may be absent there. */
export const settingsSchema = z.object({
  theme: z.enum(THEME_CHOICES),
  textScale: z.literal(TEXT_SCALES),
  adBlock: z.boolean(),
  spoilerFilter: z.boolean(),
  spoilerKeywords: z.array(z.string()),
  adultFilter: z.boolean(),
  /** Sites whose pages break with blocking on. */
  adsAllowedSiteIds: z.array(z.string()).default([]),
  /** Local hours in which alerts make no sound. */
  quietHours: z
    .object({ enabled: z.boolean(), fromHour: hourSchema, toHour: hourSchema })
    .default({ enabled: false, fromHour: 23, toHour: 7 }),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({
  theme: 'system',
  textScale: 1,
  adBlock: true,
  spoilerFilter: true,
  spoilerKeywords: [],
  adultFilter: true,
});
