import { describe, expect, it } from 'vitest';

import { getNameKey, getNameSlug } from '../names/nameKey';
import { parseTrailName } from '../names/trailName';

describe('parseTrailName', () => {
  it.each([
    ['MT. TALLAC', 'Mount Tallac Trail'],
    ['MT.TALLAC', 'Mount Tallac Trail'],
    ['BALD MT', 'Bald Mountain Trail'],
    ['N. FK. ROCK CR.', 'North Fork Rock Creek Trail'],
    ['Oak Knoll Trl', 'Oak Knoll Trail'],
    ['PCT - PACIFIC CREST', 'Pacific Crest Trail'],
  ])('expands the abbreviations of %s', (sourceName, expected) => {
    expect(parseTrailName(sourceName).name).toBe(expected);
  });

  it.each([
    ['LAKE OF THE WOODS', 'Lake of the Woods Trail'],
    ["FISHERMAN'S POINT", "Fisherman's Point Trail"],
    ["HENRY'S FORK", "Henry's Fork Trail"],
    ['MCCONNELL LAKE', 'McConnell Lake Trail'],
    ["O'BRIEN CREEK", "O'Brien Creek Trail"],
    ['WELCH-DICKEY', 'Welch-Dickey Trail'],
    ['CCC CAMP', 'CCC Camp Trail'],
    ['CAÑON', 'Cañon Trail'],
    ['lily pond trail', 'Lily Pond Trail'],
    ['Skyline To The Sea', 'Skyline to the Sea Trail'],
  ])('corrects the case of %s', (sourceName, expected) => {
    expect(parseTrailName(sourceName).name).toBe(expected);
  });

  it.each([
    'Rose Creek Loop',
    'Crawford Path',
    'Brunel Spur A',
    'Tioga Road',
    'The Narrows',
    'Trail of the Cedars',
  ])('appends nothing to %s', (sourceName) => {
    expect(parseTrailName(sourceName).name).toBe(sourceName);
  });

  it.each([
    ['Kentucky Trail (Segment F)', 'Kentucky Trail'],
    ['Millman Pond Trail Section 3', 'Millman Pond Trail'],
    ['Towpath, Milepost 65-66 (065.00)', 'Towpath'],
    ['CARSON EMIGRANT N.R.T.', 'Carson Emigrant Trail'],
    ['PACIFIC CREST_SISKIYOU', 'Pacific Crest Trail'],
    ['DEER MOUNTAIN NATIONAL RECREAT', 'Deer Mountain Trail'],
  ])('drops the administrative part of %s', (sourceName, expected) => {
    expect(parseTrailName(sourceName).name).toBe(expected);
  });

  it('appends "Trail" to a place that is named after a trail', () => {
    expect(parseTrailName('TRAIL CREEK').name).toBe('Trail Creek Trail');
  });

  it('keeps a warning in parentheses', () => {
    expect(parseTrailName('Polly Dome (unmaintained)').name).toBe(
      'Polly Dome Trail (Unmaintained)',
    );
  });

  it.each([
    ['Velma Lakes Trail (17E34)', 'Velma Lakes Trail', '17E34'],
    ['Pacific Crest National Scenic Trail #2000', 'Pacific Crest Trail', '2000'],
    ['Trail 7/Woodland Trail', 'Woodland Trail', '7'],
    ['TR-16 Sawmill Trail', 'Sawmill Trail', '16'],
    ['17E05', null, '17E05'],
  ])('keeps the number of %s apart', (sourceName, name, trailNumber) => {
    expect(parseTrailName(sourceName)).toEqual({ name, trailNumber });
  });

  it('prefers the number field to a number in the name', () => {
    expect(parseTrailName('NEWBERRY #80', '3980').trailNumber).toBe('3980');
  });

  it.each([
    '',
    'none',
    'N/A',
    'NFST-3693',
    'TRAIL 1449',
    'Unnamed Trail',
    'Social Trail',
    'Connector',
  ])('finds no name in "%s"', (sourceName) => {
    expect(parseTrailName(sourceName).name).toBeNull();
  });
});

describe('getNameKey', () => {
  it.each([
    ['Bayview Trail', 'Bay View Trail'],
    ['Lily Pond Trail', 'Lilly Pond Trail'],
    ["Cloud's Rest Trail", 'Clouds Rest Trail'],
    ['Cañon Lakes Trail', 'Canon Lake Trail'],
  ])('is equal for %s and %s', (name, otherName) => {
    expect(getNameKey(name)).toBe(getNameKey(otherName));
  });
});

describe('getNameSlug', () => {
  it('keeps only ASCII letters and digits', () => {
    expect(getNameSlug("Peña's Lake / 山 Trail 2")).toBe('penas-lake-trail-2');
  });
});
