import { z } from 'zod';

import { MediaError } from './MediaEngine';
import type { AudioPlan, RenderPlan } from './RenderPlan';

const pathSchema = z.string().min(1);

const pcmFormatSchema = z.object({
  sampleRate: z.int().positive().max(192_000),
  channelCount: z.int().min(1).max(2),
});

const pcmSourceSchema = pcmFormatSchema.extend({
  kind: z.literal('pcm'),
  ranges: z
    .array(z.object({ path: pathSchema, startFrame: z.int().min(0), frameCount: z.int().min(1) }))
    .min(1),
});

const timeRangeSchema = z
  .object({ startMs: z.number().min(0), endMs: z.number() })
  .refine((range) => range.endMs > range.startMs, {
    path: ['endMs'],
    error: 'expected a value greater than startMs',
  });

const fileSourceSchema = z.object({
  kind: z.literal('file'),
  path: pathSchema,
  ranges: z.array(timeRangeSchema).min(1),
});

const audioPlanSchema = z.object({
  sources: z.array(z.discriminatedUnion('kind', [pcmSourceSchema, fileSourceSchema])).min(1),
  effects: z.object({
    speed: z.number().min(0.5).max(2),
    cleanup: z.boolean(),
    volume: z.number().min(0).max(2),
    fadeInMs: z.number().min(0),
    fadeOutMs: z.number().min(0),
  }),
});

const renderPlanSchema = audioPlanSchema.extend({ audioBitRate: z.int().min(32_000).max(256_000) });

const SCHEMAS_BY_OUTPUT_KIND = {
  audio: renderPlanSchema,
  composedVideo: renderPlanSchema.extend({ sources: z.array(fileSourceSchema).min(1) }),
  remuxedVideo: renderPlanSchema.extend({
    sources: z.array(pcmSourceSchema).length(1),
    effects: audioPlanSchema.shape.effects.extend({ speed: z.literal(1) }),
    output: z.object({ segments: z.array(z.object({ path: pathSchema, endMs: z.number() })) }),
  }),
};

function assertValid(schema: z.ZodType, value: unknown): void {
  const issue = schema.safeParse(value, { reportInput: true }).error?.issues[0];
  if (!issue) return;
  const valueText = typeof issue.input === 'object' ? '' : `=${String(issue.input)}`;
  throw new MediaError('invalidParameter', `${issue.path.join('.')}${valueText}: ${issue.message}`);
}

/** Throws an `invalidParameter` error that names the first invalid parameter. */
export function validateRenderPlan(plan: RenderPlan): void {
  assertValid(SCHEMAS_BY_OUTPUT_KIND[plan.output.kind], plan);
}

export function validatePcmExport(
  plan: AudioPlan,
  format: { sampleRate?: number; channelCount?: number },
): void {
  assertValid(audioPlanSchema, plan);
  assertValid(pcmFormatSchema.partial(), format);
}
