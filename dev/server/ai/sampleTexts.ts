import type { RouteType } from '@lodgepole/core/api/trails';
import type {
  LandFacts,
  NarrationSubject,
  NearbyPlaceFacts,
  RecapData,
  TrailFacts,
} from '@lodgepole/server/ai/model/modelTask';
import { compact } from 'es-toolkit';

const ROUTE_TYPE_PHRASES: Record<RouteType, string> = {
  loop: 'as a loop',
  out_and_back: 'out and back',
  point_to_point: 'one way',
};

/** True of any place of the kind, because the stand-in knows nothing about a particular one. */
const BACKGROUND_BY_PLACE_KIND: Record<string, string> = {
  peak: 'Summits wear down as water freezes in their cracks and pries the rock apart.',
  lake: 'Many mountain lakes fill basins that glaciers scoured out in the last ice age.',
  waterfall: 'Waterfalls form where a stream crosses rock that is harder than the rock below.',
  pass: 'People and wildlife have always used passes as the lowest way over a ridge.',
  stream: 'Stream banks shelter more kinds of plants and birds than the slopes around them.',
  spring: 'A spring is rain and snowmelt that has traveled underground, sometimes for years.',
};

export function formatList(items: string[]): string {
  return new Intl.ListFormat('en-US').format(items);
}

export function joinSentences(sentences: (string | false | null | undefined)[]): string {
  return compact(sentences).join(' ');
}

export function describeTrail(trail: TrailFacts): string {
  const climb = trail.gain ? ` and climbs ${trail.gain}` : '';
  return joinSentences([
    `${trail.name} runs ${trail.length} ${ROUTE_TYPE_PHRASES[trail.routeType]}${climb}.`,
    trail.difficulty && `It is rated ${trail.difficulty}.`,
    trail.typicalDuration && `Most hikers take about ${trail.typicalDuration}, without breaks.`,
  ]);
}

export function describePlace(place: NearbyPlaceFacts): string {
  const elevation = place.elevation ? `, at ${place.elevation}` : '';
  return `${place.name} is ${place.straightLineDistance} to the ${place.direction}${elevation}.`;
}

export function describeLand({ title, manager, wildernessName, access }: LandFacts): string {
  const area = wildernessName ? `${wildernessName}, in ${title}` : title;
  return joinSentences([`${area}.`, manager && `Managed by ${manager}.`, access]);
}

export function buildSampleNarration(subject: NarrationSubject): string {
  switch (subject.type) {
    case 'trail':
      return describeTrail(subject.trail);
    case 'area':
      return joinSentences([
        `You are in ${subject.name}.`,
        subject.land.access,
        subject.land.guidance[0],
      ]);
    case 'place':
      return joinSentences([
        describePlace(subject.place),
        BACKGROUND_BY_PLACE_KIND[subject.place.kind],
      ]);
  }
}

export function buildSampleRecap(hike: RecapData): string {
  const trail = hike.trailName ? ` on ${hike.trailName}` : '';
  const climb = hike.gain ? `, climbing ${hike.gain} along the way` : '';
  const placeNames = hike.placesPassed.map(({ name }) => name);
  return joinSentences([
    `You covered ${hike.distance}${trail} in ${hike.duration}${climb}.`,
    placeNames.length > 0 && `Your route took you past ${formatList(placeNames)}.`,
    hike.maxElevation && `The high point of the day was ${hike.maxElevation}.`,
  ]);
}
