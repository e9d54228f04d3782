import {addDays} from 'date-fns/addDays';
import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {holidayNames} from '../i18n/holidays';
import {dateName, tomorrowLine, wasteLine, weekdayName} from '../i18n/waste';
import {capitalise} from '../lib/text';
import {colors, radius, spacing} from '../lib/theme';
import {holidayOn} from '../lib/waste/holidays';
import type {Outlook} from '../lib/waste/tonight';
import {weekdayOf} from '../lib/waste/week';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {BinIcon} from './BinIcon';
import {layout} from './layout';

const m = defineMessages({
  thisMorning: {
    id: 'tonight.thisMorning',
    defaultMessage: 'This morning’s collection',
  },
  now: {id: 'tonight.now', defaultMessage: 'Put it out now, if you have not'},
  tonight: {id: 'tonight.tonight', defaultMessage: 'Put it out tonight'},
  nothing: {id: 'tonight.nothing', defaultMessage: 'Nothing goes out tonight'},
});

const phrases = defineMessages<{
  evening: {day: string};
  holiday: {day: string; holiday: string};
}>({
  evening: {
    id: 'tonight.evening',
    defaultMessage: 'Put it out on {day} evening',
  },
  holiday: {
    id: 'tonight.holiday',
    defaultMessage:
      '{day} is a holiday ({holiday}). Check whether your town collects.',
  },
});

/** A weekday alone would be taken for today's. */
const DATED_FROM_DAYS = 7;

function linesOf(
  intl: IntlShape,
  {next, isBeforeDawn}: Outlook,
): [title: string, action: string, nextCollection?: string] {
  const {formatMessage: t} = intl;
  const {date, entries, daysAhead} = next;
  if (daysAhead === 0)
    return [wasteLine(intl, t(m.thisMorning), entries), t(m.now)];
  const dayName = (day: Date): string =>
    daysAhead < DATED_FROM_DAYS
      ? weekdayName(intl, weekdayOf(day))
      : dateName(intl, day);
  const onItsEvening = t(phrases.evening, {day: dayName(addDays(date, -1))});
  return daysAhead === 1
    ? [tomorrowLine(intl, entries), isBeforeDawn ? onItsEvening : t(m.tonight)]
    : [t(m.nothing), onItsEvening, wasteLine(intl, dayName(date), entries)];
}

/** Answers "what do I put out tonight?", at the top of both Home and Waste. */
export function TonightCard({
  outlook,
  children,
}: {
  outlook: Outlook;
  children?: ReactNode;
}): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const {next, collected} = outlook;
  const [title, action, nextCollection] = linesOf(intl, outlook);
  const holiday = holidayOn(next.date);
  return (
    <View style={cardStyle}>
      <AppText
        variant={nextCollection ? 'heading' : 'title'}
        role="none"
        color={colors.surface}>
        {title}
      </AppText>
      {nextCollection ? (
        <View>
          <AppText variant="strong" color={colors.surface}>
            {nextCollection}
          </AppText>
          <AppText color={colors.paleBlue}>{action}</AppText>
        </View>
      ) : (
        <View style={[layout.wrap, styles.action]}>
          {next.entries.map(({id, wasteType}) => (
            <BinIcon key={id} type={wasteType} size={24} />
          ))}
          <AppText
            variant="strong"
            color={colors.surface}
            style={layout.shrink}>
            {action}
          </AppText>
        </View>
      )}
      {collected.length > 0 && (
        <AppText variant="small" color={colors.paleBlue}>
          {wasteLine(intl, t(m.thisMorning), collected)}
        </AppText>
      )}
      {holiday && (
        <Banner
          icon="event-busy"
          text={t(phrases.holiday, {
            day: capitalise(dateName(intl, next.date)),
            holiday: t(holidayNames[holiday]),
          })}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.m,
    paddingHorizontal: spacing.l,
    gap: spacing.s,
    borderRadius: radius.box,
    backgroundColor: colors.navy,
  },
  action: {alignItems: 'center'},
});

export const cardStyle = styles.card;
