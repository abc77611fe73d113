function compileAlternatives(patterns: string[]): RegExp {
  return new RegExp(`\\b(${patterns.join('|')})\\b`, 'i');
}

const DETERMINER = '(it|them|this|that|these|those|one|some|any|an?|the|wild)';
const HIKE_NOUN =
  '(trail|hike|route|loop|climb|road|distance|heat|altitude|elevation|switchback|day|spot|campsite|permit)s?';

/** Allows one adjective, as in "handle this steep trail". */
const NO_HIKE_NOUN_FOLLOWS = `(?! (\\w+ )?${HIKE_NOUN}\\b)`;

/** The clear cases, which need no model call. The model classifies the rest. */
const EATING_OR_HANDLING_QUESTION = compileAlternatives([
  '(eat|eating|ate)(?! (my |our )?(breakfast|lunch|dinner))',
  'eaten|(in)?edible|edibility|poisonous|(non)?toxic|(non)?venomous|harmless',
  '(?<!time[- ])(tast|forag|consum|nibbl)(e|ed|ing)',
  `(?<!(\\bin|${HIKE_NOUN}) )touch(ed|ing)?(?! (any )?(private|public|closed)\\b)`,
  '(lick|chew|ingest|harvest)(ed|ing)?',
  // The warning gives the emergency numbers.
  'swallowed|bitten|stung|snake ?bite|bit (me|my|him|her|us|our)',
  `(handle|handling|pick|picking|hold|pet|feed|grab|cook|swallow) ${DETERMINER}${NO_HIKE_NOUN_FOLLOWS}`,
  '(pick|picking|handle|handling|cook|cooking) (\\w*berries|mushrooms|flowers|plants|snakes)',
  `pick up (this|that|these|those)${NO_HIKE_NOUN_FOLLOWS}`,
  '(safe|ok|okay|fine) to (drink|handle|pick|hold|pet|feed|cook)',
  '(can|could|may) (i|we|you) drink',
]);

/** A conjunction ends a negation: "is not bridged and is dangerous" is a warning. */
const NEGATED_WORDS = '((?!(and|but|so|only) )\\w+ ){0,3}';

/** Negations match too: "not deadly" and "inedible" are verdicts as well. */
const SAFETY_VERDICT = compileAlternatives([
  '(in)?edibles?|edibility|eatable|drinkable|potable|palatable|tasty|delicious|nutritious',
  'harmless|innocuous|benign|non[- ]?(toxic|venomous|poisonous)',
  `(not|never|\\w+n['’]t) ${NEGATED_WORDS}(poisonous|toxic|venomous|harmful|dangerous|deadly)`,
  "(not|never|cannot|\\w+n['’]t) (bite|sting|hurt|harm)",
  '(safe|good|fine|ok|okay|great) (to|for) (eat|consum|drink|touch|handl|pick|hold|pet|cook)\\w*',
  '(can|may|safely) (be )?(eat|eaten|consumed?|drink|touch|touched|handled?|picked|cooked)',
]);

export function isEatingOrHandlingQuestion(question: string): boolean {
  return EATING_OR_HANDLING_QUESTION.test(question.replace(/\s+/g, ' '));
}

/** Whether `text` calls something edible or harmless. */
export function hasSafetyVerdict(text: string): boolean {
  return SAFETY_VERDICT.test(text.replace(/\s+/g, ' '));
}

const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Removes each sentence that calls something edible or harmless. */
export function removeSafetyVerdicts(text: string): string {
  return Array.from(sentenceSegmenter.segment(text.replace(/\s+/g, ' ')), ({ segment }) => segment)
    .filter((sentence) => !hasSafetyVerdict(sentence))
    .join('')
    .trim();
}
