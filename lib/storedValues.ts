import { z } from 'zod/v3';

import { huntSchema, type Hunt } from './hunt';
import { settingsSchema, type Settings } from './settings';

const SCHEMA_VERSION = 1;
const versionSchema = z.object({ schemaVersion: z.number().int().positive() });

export type ParseFailure = 'corrupt' | 'newerVersion';
type ParseResult<Value> = { value: Value; failure: null } | { value: null; failure: ParseFailure };

export function serializeValue(value: Hunt | Settings): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

function parseValue<Value>(json: string, schema: z.ZodType<Value>): ParseResult<Value> {
  try {
    const data: unknown = JSON.parse(json);
    const { schemaVersion } = versionSchema.parse(data);
    if (schemaVersion > SCHEMA_VERSION) return { value: null, failure: 'newerVersion' };
    return { value: schema.parse(data), failure: null };
  } catch {
    return { value: null, failure: 'corrupt' };
  }
}

export function parseHunt(json: string): ParseResult<Hunt> {
  return parseValue(json, huntSchema);
}

export function parseSettings(json: string): ParseResult<Settings> {
  return parseValue(json, settingsSchema);
}
