import {defineMessages, type IntlShape} from 'react-intl';

import type {Rhythm} from '../../types/waste';

export const rhythmNames = defineMessages({
  weekly: {id: 'rhythm.weekly', defaultMessage: 'Every week'},
  fortnightly: {id: 'rhythm.fortnightly', defaultMessage: 'Every other week'},
  monthly: {id: 'rhythm.monthly', defaultMessage: 'Some weeks of the month'},
});

const ordinals = defineMessages({
  1: {id: 'ordinal.1', defaultMessage: '1st'},
  2: {id: 'ordinal.2', defaultMessage: '2nd'},
  3: {id: 'ordinal.3', defaultMessage: '3rd'},
  4: {id: 'ordinal.4', defaultMessage: '4th'},
  5: {id: 'ordinal.5', defaultMessage: '5th'},
});

const phrases = defineMessages<{weeks: {weeks: string}}>({
  weeks: {id: 'rhythm.weeks', defaultMessage: '{weeks} of the month'},
});

export function ordinal(intl: IntlShape, week: keyof typeof ordinals): string {
  return intl.formatMessage(ordinals[week]);
}

/** "Every other week", or "1st, 3rd of the month". */
export function rhythmText(
  intl: IntlShape,
  rhythm: Rhythm | undefined,
): string {
  return rhythm?.type === 'monthly'
    ? intl.formatMessage(phrases.weeks, {
        weeks: rhythm.weeks.map(week => ordinal(intl, week)).join(', '),
      })
    : intl.formatMessage(rhythmNames[rhythm?.type ?? 'weekly']);
}
