import * as v from 'valibot';

import type { AlarmResponse } from '../../alarms';

type AlarmTarget = Omit<AlarmResponse, 'action'>;

const payloadSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ mealId: v.string(), stepId: v.string(), at: v.number() }),
);

/** The text that travels with a notification or AlarmKit alarm and returns with each response. */
export function encodePayload({ mealId, stepId, at }: AlarmTarget): string {
  return JSON.stringify({ mealId, stepId, at });
}

/** Returns null for a `payload` that `encodePayload` did not produce. */
export function decodePayload(payload: unknown): AlarmTarget | null {
  const result = v.safeParse(payloadSchema, payload);
  return result.success ? result.output : null;
}
