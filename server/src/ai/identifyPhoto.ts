import { getIdentificationWarning } from '@lodgepole/core/ai/warnings';
import {
  type IdentifyRequest,
  type IdentifyResponse,
  organismKindSchema,
} from '@lodgepole/core/api/ai';
import { toOptionalLatLon } from '@lodgepole/core/geo/coordinates';
import { z } from 'zod';

import type { AiDependencies } from './aiDependencies';
import { roundLatLon } from './facts';
import { createTextSchema, runTask } from './model/runTask';
import { normalizePhoto } from './normalizePhoto';
import { hasSafetyVerdict } from './safetyFilters';

/** About 10 km, which is enough to tell the range of a species. */
const POSITION_DIGIT_COUNT = 1;

/** Letters, spaces and the punctuation of names. Brackets or a comma would start a remark. */
const BARE_NAME = /^[\p{L} .'’×-]+$/u;
const REASSURING_WORD = /\b(safe|choice|friendly)\b/i;

const nameSchema = createTextSchema(100);

const identifyOutputSchema = z.object({
  kind: organismKindSchema,
  label: nameSchema,
  scientificName: nameSchema.nullable(),
  confidence: z.number().min(0).max(1),
});
export type IdentifyOutput = z.infer<typeof identifyOutputSchema>;

function toNeutralName(name: string | null): string | null {
  if (!name || !BARE_NAME.test(name)) return null;
  return hasSafetyVerdict(name) || REASSURING_WORD.test(name) ? null : name;
}

/** A common name can be a verdict, as in "Edible morel". The scientific name then replaces it. */
function sanitizeOutput(output: IdentifyOutput): IdentifyOutput {
  const scientificName = toNeutralName(output.scientificName);
  const label = toNeutralName(output.label) ?? scientificName;
  if (output.kind === 'unknown' || !label) {
    return { kind: output.kind, label: 'Not identified', scientificName: null, confidence: 0 };
  }
  return { ...output, label, scientificName };
}

export async function identifyPhoto(
  { languageModel }: AiDependencies,
  request: IdentifyRequest,
): Promise<IdentifyResponse> {
  const photoJpeg = await normalizePhoto(Buffer.from(request.photoBase64, 'base64'));
  const position = toOptionalLatLon(request);
  const data = { position: position && roundLatLon(position, POSITION_DIGIT_COUNT) };
  const output = await runTask(
    languageModel,
    { name: 'identify', data, photoJpeg },
    identifyOutputSchema,
  );
  return {
    ...sanitizeOutput(output),
    warning: getIdentificationWarning(output.kind),
    isSample: languageModel.isSample,
  };
}
