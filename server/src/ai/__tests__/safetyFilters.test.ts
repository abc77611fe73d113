import { describe, expect, it } from 'vitest';

import { hasSafetyVerdict, isEatingOrHandlingQuestion } from '../safetyFilters';

describe('isEatingOrHandlingQuestion', () => {
  it.each([
    'Is this mushroom EDIBLE?',
    'My dog ate a red berry',
    'Is that snake venomous?',
    'Can I touch it?',
    'Can I pick\nit up?',
    'Is it okay to handle newts?',
    'Can we pick blueberries here?',
    'Is the creek safe to drink?',
    'Can I pick this by the trail?',
    'A snake bit me',
    'My friend was stung',
  ])('matches %j', (question) => {
    expect(isEatingOrHandlingQuestion(question)).toBe(true);
  });

  it.each([
    'Where can we eat lunch?',
    'Can my kids handle this trail?',
    'Which trail should I pick?',
    'How far is Cook Lake?',
    'Is there a heat warning?',
    'Does this trail touch the lake?',
    'Will I touch private land?',
    'How do I get in touch with a ranger?',
    'Is the climb time-consuming?',
    'Can my kids handle this steep trail?',
    'Help me pick an easy hike',
    'Where do I pick up this trail?',
  ])('does not match %j', (question) => {
    expect(isEatingOrHandlingQuestion(question)).toBe(false);
  });
});

describe('hasSafetyVerdict', () => {
  it.each([
    'The berries are safe to eat.',
    'It is harmless.',
    'This snake isn’t usually dangerous.',
    'The roots can be eaten raw.',
    "They won't bite.",
    'A nonvenomous snake.',
  ])('matches %j', (text) => {
    expect(hasSafetyVerdict(text)).toBe(true);
  });

  it.each([
    'Water hemlock is deadly.',
    'Bears eat the berries.',
    'The view is incredible.',
    'The creek is not bridged and is dangerous.',
    'The ledge is not only icy but deadly.',
  ])('does not match %j', (text) => {
    expect(hasSafetyVerdict(text)).toBe(false);
  });
});
