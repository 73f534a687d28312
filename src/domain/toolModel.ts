import { z } from 'zod';

const toolRangesSchema = z.object({
  torqueMinNm: z.number().positive(),
  torqueMaxNm: z.number().positive(),
  speedMinRpm: z.int().positive(),
  speedMaxRpm: z.int().positive(),
});

export const toolModelSchema = z.object({
  model: z.string().min(1),
  family: z.string().min(1),
  ranges: toolRangesSchema,
  /** Open-ended, so that newer firmware can add capabilities. */
  capabilities: z.array(z.string()),
});

export type ToolRanges = z.infer<typeof toolRangesSchema>;
export type ToolModel = z.infer<typeof toolModelSchema>;

/** Lets virtual Psets validate without a tool. A connected tool's own ranges take precedence. */
export const TOOL_MODELS: readonly ToolModel[] = [
  {
    model: 'CT-08P',
    family: 'CT',
    ranges: { torqueMinNm: 1.6, torqueMaxNm: 8, speedMinRpm: 20, speedMaxRpm: 1500 },
    capabilities: [],
  },
  {
    model: 'CT-18P',
    family: 'CT',
    ranges: { torqueMinNm: 3.6, torqueMaxNm: 18, speedMinRpm: 20, speedMaxRpm: 1000 },
    capabilities: ['wifi'],
  },
  {
    model: 'CA-60R',
    family: 'CA',
    ranges: { torqueMinNm: 12, torqueMaxNm: 60, speedMinRpm: 10, speedMaxRpm: 500 },
    capabilities: ['wifi'],
  },
];

export function findToolModel(model: string): ToolModel | undefined {
  return TOOL_MODELS.find(candidate => candidate.model === model);
}

export function hasWifi(toolModel: ToolModel): boolean {
  return toolModel.capabilities.includes('wifi');
}
