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
  ])('matches %j', (question) => {
    expect(isEatingOrHandlingQuestion(question)).toBe(true);
  });

  it.each([
    'Where can we eat lunch?',
    'Can my kids handle this trail?',
    'Which trail should I pick?',
    'How far is Cook Lake?',
    'Is there a heat warning?',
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

  it.each(['Water hemlock is deadly.', 'Bears eat the berries.', 'The view is incredible.'])(
    'does not match %j',
    (text) => {
      expect(hasSafetyVerdict(text)).toBe(false);
    },
  );
});
