import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Loading} from '../../components/EmptyState';
import {ExternalLink} from '../../components/ExternalLink';
import {Icon} from '../../components/Icon';
import {layout} from '../../components/layout';
import {useWeather} from '../../hooks/queries/weather';
import {useNow} from '../../hooks/useRuntime';
import {common} from '../../i18n/common';
import {wasteMessages, weekdayName} from '../../i18n/waste';
import type {Municipality} from '../../lib/feed/records';
import {CREDIT_LINKS} from '../../lib/links';
import {romeDate} from '../../lib/rome';
import {capitalise} from '../../lib/text';
import {colors} from '../../lib/theme';
import {noonOf} from '../../lib/time';
import {weekdayOf} from '../../lib/waste/week';
import {skyOf} from './sky';

const m = defineMessages({
  unavailable: {
    id: 'weather.unavailable',
    defaultMessage: 'Weather unavailable',
  },
  oneHour: {id: 'weather.oneHour', defaultMessage: 'Updated 1 h ago'},
  credit: {
    id: 'weather.credit',
    defaultMessage: 'Weather data by Open-Meteo.com',
  },
});

const phrases = defineMessages<{title: {town: string}; age: {hours: number}}>({
  title: {id: 'weather.title', defaultMessage: 'Weather: {town}'},
  age: {id: 'weather.age', defaultMessage: 'Updated {hours} h ago'},
});

/** The town's fields are its props, so a new feed with the same town does not draw it again. */
export const WeatherCard = memo(function WeatherCard(
  town: Municipality,
): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const {days, hoursOld, isLoading, retry} = useWeather(town);
  const today = romeDate(useNow().getTime());
  const dayName = (date: string): string =>
    date === today
      ? t(wasteMessages.today)
      : capitalise(weekdayName(intl, weekdayOf(noonOf(date))));

  return (
    <View style={layout.card}>
      <AppText variant="heading">{t(phrases.title, {town: town.name})}</AppText>
      {days.map(({date, code, tMin, tMax}) => (
        <View key={date} accessible style={layout.row}>
          <Icon name={skyOf(code).icon} color={colors.blue} />
          <View style={layout.fill}>
            <View style={[layout.wrap, layout.spread]}>
              <AppText>{dayName(date)}</AppText>
              <AppText variant="strong">{`${Math.round(tMin)}° / ${Math.round(tMax)}°`}</AppText>
            </View>
            <AppText variant="small">{t(skyOf(code).name)}</AppText>
          </View>
        </View>
      ))}
      {days.length > 0 ? (
        <>
          {hoursOld > 0 && (
            <AppText variant="small">
              {hoursOld === 1
                ? t(m.oneHour)
                : t(phrases.age, {hours: hoursOld})}
            </AppText>
          )}
          <ExternalLink label={t(m.credit)} url={CREDIT_LINKS.openMeteo} />
        </>
      ) : isLoading ? (
        <Loading />
      ) : (
        <>
          <AppText>{t(m.unavailable)}</AppText>
          <Button look="outlined" label={common.retry} onPress={retry} />
        </>
      )}
    </View>
  );
});
