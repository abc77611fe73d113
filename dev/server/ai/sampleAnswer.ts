import type { SourceKind } from '@lodgepole/core/api/ai';
import type { AskOutput } from '@lodgepole/server/ai/answerQuestion';
import type { HikeContext } from '@lodgepole/server/ai/model/modelTask';

import {
  describeLand,
  describePlace,
  describeTrail,
  formatList,
  joinSentences,
} from './sampleTexts';

const MAX_LISTED_COUNT = 2;
const WATER_KINDS = ['lake', 'stream', 'spring', 'waterfall'];

interface Topic {
  keywords: RegExp;
  /** Returns null where the context has nothing on the topic. `question` is in lower case. */
  buildAnswer: (context: HikeContext, question: string) => AskOutput | null;
}

function toAnswer(text: string, sourceKind: SourceKind): AskOutput {
  return { kind: 'answer', text, sourceKinds: [sourceKind] };
}

function buildAlertsAnswer({ alerts: { active, uncheckedSubjects } }: HikeContext): AskOutput {
  const headlines = active.map(({ headline }) => headline);
  const text = joinSentences([
    headlines.length > 0 && `Issued for this area: ${formatList(headlines)}.`,
    active[0]?.guidance.split('\n')[0],
    uncheckedSubjects.length > 0 && `I have no current data on ${formatList(uncheckedSubjects)}.`,
  ]);
  return toAnswer(text || 'No alerts are active here. I have no forecast.', 'alerts');
}

function buildConditionsAnswer({ trail, conditions }: HikeContext): AskOutput | null {
  if (!trail) return null;
  if (conditions.length === 0) {
    return toAnswer(`Nobody has reported conditions on ${trail.name} lately.`, 'trail');
  }
  const sentences = conditions
    .slice(0, MAX_LISTED_COUNT)
    .flatMap(({ tags, note, age }) => [
      `A hiker reported ${formatList(tags)} ${age}.`,
      note && `“${note}”`,
    ]);
  return toAnswer(joinSentences(sentences), 'conditions');
}

function buildPlacesAnswer({ places, position }: HikeContext): AskOutput | null {
  if (places.length === 0) return null;
  const sentences = places.slice(0, MAX_LISTED_COUNT).map(describePlace);
  const origin = position.of === 'hiker' ? 'where you are' : 'the start of the trail';
  return toAnswer(
    joinSentences([...sentences, `That is in a straight line from ${origin}.`]),
    'places',
  );
}

function buildMatchingPlacesAnswer(context: HikeContext, question: string): AskOutput | null {
  const named = context.places.filter(({ name }) => question.includes(name.toLowerCase()));
  const ofKind = context.places.filter(
    ({ kind }) =>
      question.includes(kind) ||
      (kind === 'peak' && /summit|mountain|\btop\b/.test(question)) ||
      (WATER_KINDS.includes(kind) && /\bwater\b/.test(question)),
  );
  return buildPlacesAnswer({ ...context, places: named.length > 0 ? named : ofKind });
}

function buildSightsAnswer({ trail, placesAlongTrail }: HikeContext): AskOutput | null {
  if (!trail || placesAlongTrail.length === 0) return null;
  const names = formatList(placesAlongTrail.map(({ name }) => name));
  return toAnswer(`${trail.name} comes close to ${names}.`, 'trail');
}

/** The first topic that matches and has data answers. */
const TOPICS: Topic[] = [
  { keywords: /\b(see|sights|views|highlights)\b/, buildAnswer: buildSightsAnswer },
  {
    keywords: /\b(alert|weather|storm|rain|wind|(wild)?fire|smoke|air\b|warning)/,
    buildAnswer: buildAlertsAnswer,
  },
  {
    keywords: /\b(condition|snow|mud|ice|icy|bug|flood|report)/,
    buildAnswer: buildConditionsAnswer,
  },
  {
    keywords: /\b(land\b|own|public|private|permit|camp|allowed|manage|wilderness|where am i)/,
    buildAnswer: ({ land }) => land && toAnswer(describeLand(land), 'land'),
  },
  {
    keywords: /\b(where|far|near|clos|water|lake|peak|summit|mountain)/,
    buildAnswer: buildMatchingPlacesAnswer,
  },
  {
    keywords: /\b(trail|hike|long|hard|steep|difficult|climb|gain|elevation|time)/,
    buildAnswer: ({ trail }) => trail && toAnswer(describeTrail(trail), 'trail'),
  },
  { keywords: /\b(nearby|near me|around|see)\b/, buildAnswer: buildPlacesAnswer },
];

export function buildSampleAnswer(question: string, context: HikeContext): AskOutput {
  const lowerCaseQuestion = question.toLowerCase();
  for (const { keywords, buildAnswer } of TOPICS) {
    const answer = keywords.test(lowerCaseQuestion) && buildAnswer(context, lowerCaseQuestion);
    if (answer) return answer;
  }
  return { kind: 'unknown', text: '', sourceKinds: [] };
}
