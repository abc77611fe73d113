import { describe, expect, it } from 'vitest';

import type { LandDesignation } from '../../api/land';
import { describeCurrentLand } from '../currentLand';
import { listGuidance } from '../guidance';
import { describeAccess, getDesignationTitle, getManagerName, getParcelTitle } from '../wording';
import { buildParcel, FOREST, RANCH, WATERSHED } from './testCells';

const FOREST_BOUNDARY: LandDesignation = {
  kind: 'proclamation',
  name: 'Pike National Forest',
  manager: 'USFS',
};
const WILDERNESS: LandDesignation = {
  kind: 'wilderness',
  name: 'Lost Creek Wilderness',
  manager: 'USFS',
};

describe('land wording', () => {
  it.each([
    [false, 'Open to the public'],
    [true, 'Generally open'],
  ])('describes public access with isAccessInferred %s as "%s"', (isAccessInferred, expected) => {
    expect(describeAccess(buildParcel({ isAccessInferred })).headline).toBe(expected);
  });

  it('titles a nameless parcel after the boundary of its own agency', () => {
    expect(getParcelTitle(buildParcel({ name: null }), [FOREST_BOUNDARY])).toBe(
      'Pike National Forest',
    );
  });

  it('never titles an inholding after the forest around it', () => {
    expect(getParcelTitle(RANCH, [FOREST_BOUNDARY])).toBe('Private land');
  });

  it('calls a proclamation a boundary', () => {
    expect(getDesignationTitle(FOREST_BOUNDARY)).toBe('Pike National Forest boundary');
  });

  it('spells out the manager code', () => {
    expect(getManagerName(FOREST)).toBe('U.S. Forest Service');
  });

  it('adds wilderness rules to the guidance', () => {
    expect(listGuidance(FOREST, [WILDERNESS]).join()).toContain('Wilderness');
  });

  it('gives no advice for a visit to closed Forest Service land', () => {
    expect(listGuidance(buildParcel({ access: 'closed' }), [WILDERNESS]).join()).not.toMatch(
      /allow/,
    );
  });

  it.each([
    ['You’re on Forest Service land', 'parcel', FOREST],
    [
      'You’re on private land',
      'parcel',
      buildParcel({ access: 'private', isAccessDisputed: true }),
    ],
    ['You’re on closed local government land', 'parcel', WATERSHED],
    ['No public record: may be private', 'no_record', null],
    ['No land data for this area', 'no_data', null],
  ] as const)('says "%s"', (expected, status, parcel) => {
    expect(describeCurrentLand({ status, parcel })).toBe(expected);
  });
});
