import { z } from 'zod';

const parametersSchema = z.object({
  id: z.string().catch(''),
  startMs: z.coerce.number().nonnegative().optional().catch(undefined),
  tab: z.enum(['details', 'transcript', 'assistant']).catch('details'),
});

export type ClipParameters = z.infer<typeof parametersSchema>;
export type ClipTab = ClipParameters['tab'];

/** Any link can open the route, so an invalid value falls back to its default. */
export function parseClipParameters(searchParameters: object): ClipParameters {
  return parametersSchema.parse(searchParameters);
}
