import { z } from 'zod';

import { AssistantError } from './Assistant';

/** Control characters, bidirectional overrides, and Markdown's bold and code delimiters. */
const REMOVED_CHARACTERS = /[\x00-\x08\x0e-\x1f\x7f\u202a-\u202e\u2066-\u2069`]|\*\*/g;
const LEADING_MARKUP = /^(#+|[-*•]|\d{1,2}[.)]) (\[[ x]?\] )?/;
const ENCLOSING_QUOTES = /^["“„«「]([^"“”«»「」]*)["”“»」]$/;

const lineSchema = z
  .string()
  .overwrite((text) => text.replace(REMOVED_CHARACTERS, '').replace(/\s+/g, ' ').trim());
const labelSchema = lineSchema.overwrite((text) =>
  text.replace(LEADING_MARKUP, '').replace(ENCLOSING_QUOTES, '$1').trim(),
);

const titleSchema = labelSchema.min(1).max(100);
const summarySchema = lineSchema.min(1).max(4_000);
const actionItemsSchema = z
  .array(labelSchema.max(300))
  .max(100)
  .transform((items) => items.filter((item) => item !== ''));

function parseOutput<Output>(schema: z.ZodType<Output>, output: unknown): Output {
  const result = schema.safeParse(output);
  if (result.success) return result.data;
  throw new AssistantError('invalidReply', z.prettifyError(result.error));
}

export function parseTitle(output: unknown): string {
  return parseOutput(titleSchema, output);
}

export function parseSummary(output: unknown): string {
  return parseOutput(summarySchema, output);
}

export function parseActionItems(output: unknown): string[] {
  return parseOutput(actionItemsSchema, output);
}
