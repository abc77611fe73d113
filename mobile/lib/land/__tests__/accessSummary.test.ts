import { buildParcel, FOREST } from '@lodgepole/core/land/__tests__/testCells';
import { expect, it } from 'vitest';

import { summarizeAccess } from '../accessSummary';

const PUBLIC = { status: 'parcel', parcel: FOREST };
const RESTRICTED = { status: 'parcel', parcel: buildParcel({ access: 'restricted' }) };
const NO_DATA = { status: 'no_data', parcel: null };

it.each([
  ['Stays on land that is generally open', [PUBLIC]],
  ['Access may be limited on the way', [PUBLIC, RESTRICTED]],
  ['No land data for part of the way', [PUBLIC, NO_DATA]],
  ['No land data along the way', [NO_DATA]],
])('summarizes a line as "%s"', (expectedText, stretches) => {
  expect(summarizeAccess(stretches).text).toBe(expectedText);
});
