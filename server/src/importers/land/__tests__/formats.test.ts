import { describe, expect, it } from 'vitest';

import { BLM_SMA_FORMAT } from '../blmSma';
import { NPS_TRACTS_FORMAT } from '../npsTracts';
import { PADUS_FORMAT } from '../padus';
import { normalizeUnitName } from '../unitName';

describe('PADUS_FORMAT', () => {
  it.each([
    ['USFS', 'public'],
    ['BLM', 'public'],
    ['NPS', 'public'],
    ['DOD', 'closed'],
    ['TRIB', 'restricted'],
    ['FWS', 'unknown'],
    ['SLB', 'unknown'],
    ['CITY', 'unknown'],
  ])('infers the access of %s land as %s when Pub_Access is UK', (owner, access) => {
    const record = PADUS_FORMAT.parseRecord({ category: 'Fee', own_name: owner, pub_access: 'UK' });

    expect(record).toMatchObject({ ownership: { owner, access, isAccessInferred: true } });
  });

  it.each([
    [{ pub_access: 'OA' }, 'public'],
    [{ pub_access: 'RA' }, 'restricted'],
    [{ pub_access: ' xa ' }, 'closed'],
    [{ access: 'XA' }, 'closed'],
    [{ pub_access: 'Closed' }, 'closed'],
    [{ pub_access: 'Restricted Access' }, 'restricted'],
    [{ pub_access: 'by appointment' }, 'unknown'],
  ])('reads the stated access %o as %s', (fields, access) => {
    const record = PADUS_FORMAT.parseRecord({ category: 'Fee', own_name: 'USFS', ...fields });

    expect(record).toMatchObject({ ownership: { access, isAccessInferred: false } });
  });

  it.each(['Fee', 'Easement'])('makes an open %s with a private owner private', (category) => {
    const record = PADUS_FORMAT.parseRecord({
      category,
      own_type: 'PVT',
      mang_name: 'USFS',
      pub_access: 'OA',
    });

    expect(record).toMatchObject({ ownership: { owner: 'PVT', access: 'private' } });
  });

  it.each([
    [{ category: 'Proclamation' }, 'proclamation'],
    [{ category: 'Designation', des_tp: 'WA' }, 'wilderness'],
    [{ category: 'Easement' }, 'easement'],
    [{ category: 'Other' }, 'other'],
    [{ category: 'Fee', own_type: 'DESG' }, 'other'],
    [{ des_tp: 'PROC' }, 'proclamation'],
  ])('takes no ownership from %o', (fields, kind) => {
    const record = PADUS_FORMAT.parseRecord({ own_name: 'USFS', pub_access: 'OA', ...fields });

    expect(record).toEqual({ designation: expect.objectContaining({ kind }) });
  });

  it.each([
    ['MIL', 'military', 'closed'],
    ['TRIBL', 'tribal', 'restricted'],
  ])('gives a %s boundary the class %s, and never opens it', (type, ownerClass, access) => {
    const record = PADUS_FORMAT.parseRecord({
      category: 'Proclamation',
      des_tp: type,
      pub_access: 'OA',
    });

    expect(record).toMatchObject({ ownership: { ownerClass, access } });
  });

  it('refuses an export that has descriptions in place of owner codes', () => {
    const properties = { category: 'Fee', own_type: 'Private', pub_access: 'Open Access' };

    expect(() => PADUS_FORMAT.parseRecord(properties)).toThrow('expected a code');
  });

  it('closes BLM land that the military manages', () => {
    const record = PADUS_FORMAT.parseRecord({ category: 'Fee', own_name: 'BLM', mang_name: 'DOD' });

    expect(record).toMatchObject({ ownership: { owner: 'BLM', access: 'closed' } });
  });

  it.each([
    ['Fee', 'PVT'],
    ['Fee', 'UNK'],
    ['Easement', 'PVT'],
    ['Easement', 'NGO'],
    ['Designation', 'PVT'],
    ['Other', 'UNK'],
  ])('keeps no free text of a %s record whose Own_Type is %s', (category, ownerType) => {
    const name = 'Jane Doe';

    const record = PADUS_FORMAT.parseRecord({
      category,
      own_type: ownerType,
      own_name: name,
      mang_type: 'NGO',
      mang_name: name,
      unit_nm: name,
      loc_mang: name,
    });

    expect(JSON.stringify(record)).not.toMatch(/jane/i);
  });
});

describe('BLM_SMA_FORMAT', () => {
  it.each([
    ['BLM', 'blm', 'public'],
    ['BIA', 'tribal', 'restricted'],
    ['ARMY', 'military', 'closed'],
    ['ST', 'state', 'unknown'],
    ['LG', 'local', 'unknown'],
    ['OTHFE', 'other_federal', 'unknown'],
    ['PVT', 'private', 'private'],
    ['UND', 'unknown', 'unknown'],
  ])('reads agency %s as %s land with %s access', (agency, ownerClass, access) => {
    expect(BLM_SMA_FORMAT.parseRecord({ admin_agen: agency })).toMatchObject({
      ownership: { ownerClass, access },
    });
  });
});

describe('NPS_TRACTS_FORMAT', () => {
  it.each([
    ['FED', 'FEE', 'NPS', 'public'],
    ['FED', 'EASEM', 'UNK', 'unknown'],
    ['FED', 'MIN', 'UNK', 'unknown'],
    ['PRIV', 'EASEM', 'PVT', 'private'],
    ['PUB', 'FEE', 'PUB', 'unknown'],
  ])('reads STATUS %s with ESTATE %s as owner %s', (status, estate, owner, access) => {
    expect(NPS_TRACTS_FORMAT.parseRecord({ status, estate })).toMatchObject({
      ownership: { owner, access },
    });
  });
});

describe('normalizeUnitName', () => {
  it.each([
    ["DEVIL'S PUNCHBOWL PARK", "Devil's Punchbowl Park"],
    ['McLaughlin State Park', 'McLaughlin State Park'],
    ['EBMUD', 'EBMUD'],
    ['BLM', null],
    ['Unnamed site - General Services', null],
    ['John Doe et al.', null],
  ])('turns %s into %s', (name, expected) => {
    expect(normalizeUnitName(name)).toBe(expected);
  });
});
