function toWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Keys are lower-case and have no trailing period. */
export const EXPANSION_BY_ABBREVIATION = new Map(
  Object.entries({
    acc: 'Access',
    alt: 'Alternate',
    ave: 'Avenue',
    bch: 'Beach',
    blvd: 'Boulevard',
    bst: 'Bonneville Shoreline Trail',
    cdnst: 'Continental Divide Trail',
    cdt: 'Continental Divide Trail',
    cg: 'Campground',
    ck: 'Creek',
    conn: 'Connector',
    cpgd: 'Campground',
    cr: 'Creek',
    crk: 'Creek',
    cyn: 'Canyon',
    disp: 'Dispersed',
    ext: 'Extension',
    fk: 'Fork',
    fnst: 'Florida Trail',
    ft: 'Fort',
    hwt: 'Hunter Walking Trail',
    hwy: 'Highway',
    interp: 'Interpretive',
    jct: 'Junction',
    lk: 'Lake',
    lks: 'Lakes',
    ln: 'Lane',
    mdw: 'Meadow',
    mdws: 'Meadows',
    mt: 'Mount',
    mtn: 'Mountain',
    nct: 'North Country Trail',
    nrt: 'Trail',
    nst: 'Trail',
    pcnst: 'Pacific Crest Trail',
    pct: 'Pacific Crest Trail',
    pk: 'Peak',
    pkwy: 'Parkway',
    pt: 'Point',
    rd: 'Road',
    rdg: 'Ridge',
    rte: 'Route',
    spg: 'Spring',
    spgs: 'Springs',
    th: 'Trailhead',
    tr: 'Trail',
    // USFS cuts names at 30 characters.
    tra: 'Trail',
    trai: 'Trail',
    trl: 'Trail',
  }),
);

export const DIRECTION_BY_INITIAL = new Map(
  Object.entries({ n: 'North', s: 'South', e: 'East', w: 'West', m: 'Middle' }),
);

export const ACRONYMS = toWordSet(`
  ada atv blm ccc dnr fr fs gwt hq ii iii iv jmt mst mtb ne nf nps nw nwr ohv orv rr rv se sf sr sw
  trt us usfs utv vc wma xc ycc ymca
`);

export const LOWER_CASE_WORDS = toWordSet('and at by for from in of on or the to via');

/** A name that holds one of these needs no "Trail" appended. */
export const ROUTE_NOUNS = toWordSet(`
  avenue bikeway boardwalk boulevard footpath greenway loop loops parkway path paths pathway
  pathways road route towpath trace trail trails walkway walkways
`);

/** These do the same, but only as the last word: "Spur Creek" is a creek. */
export const FINAL_ROUTE_NOUNS = toWordSet(`
  access accessway bypass connector cutoff drive hike lane motorway portage promenade riverwalk
  shortcut spur stairs stairway street track traverse walk way
`);

/** These say what a line is, or that it has no name. A name needs at least one other word. */
export const GENERIC_WORDS = toWordSet(`
  access accessible ada admin alternate and asphalt atv bicycle bike campsite concrete connect
  connecter connecting connection connector county cutoff dirt dispersed equestrian foot footpath
  gravel hiking lane link loop motorized mtr multi multipurpose multiuse name named need nfsr nfst
  non none null number off ohv orv other path paths pathway paved pedestrian purpose ramp road route
  section segment service shared social spur stairs stairway steps system tbd the tie trail
  trailhead trails unk unknown unmarked unnamed unofficial unpaved use usfs walking walkway walkways
`);
