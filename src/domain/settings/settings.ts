import * as v from 'valibot';

/** The preferences that an export carries to another phone. An absent key takes its default. */
export const settingsSchema = v.object({
  locale: v.optional(v.string(), 'en-US'),
  strictness: v.optional(v.picklist(['relaxed', 'standard']), 'standard'),
  ttsRate: v.optional(v.picklist([0.75, 1, 1.25]), 1),
  rotateIndex: v.optional(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), 0),
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  prayerTextSize: v.optional(v.picklist(['small', 'standard', 'large', 'largest']), 'standard'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Strictness = Settings['strictness'];
