import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FleetingButton} from '../../components/FleetingButton';
import {Icon} from '../../components/Icon';
import {layout} from '../../components/layout';
import {feedEnd} from '../../i18n/dates';
import type {CivicAlert} from '../../lib/feed/records';
import {colors} from '../../lib/theme';

const m = defineMessages({
  readAll: {id: 'alertCard.readAll', defaultMessage: 'Read it all'},
});

const phrases = defineMessages<{until: {time: string}}>({
  until: {id: 'alertCard.until', defaultMessage: 'Until {time}'},
});

/** Up to 300 characters or 6 lines, whichever comes first. */
function opening(text: string): string {
  const start = text.slice(0, 300).split('\n').slice(0, 6).join('\n');
  return start === text ? text : `${start.replace(/\s+\S*$/, '')}…`;
}

export function AlertCard({alert}: {alert: CivicAlert}): ReactElement {
  const intl = useIntl();
  const [isWhole, setIsWhole] = useState(false);
  const shorten = isWhole ? String : opening;
  const title = shorten(alert.title);
  const text = shorten(alert.text);
  return (
    <View style={[layout.card, styles.card]}>
      <View style={layout.row}>
        <Icon name="campaign" size={28} color={colors.navy} />
        <AppText
          variant="heading"

          style={layout.fill}>
          {title}
        </AppText>
      </View>
      <AppText>{text}</AppText>
      <AppText variant="strong" color={colors.navy}>
        {intl.formatMessage(phrases.until, {
          time: feedEnd(intl, alert.validTo),
        })}
      </AppText>
      {(title !== alert.title || text !== alert.text) && (
        <FleetingButton
          look="outlined"
          label={m.readAll}
          onPress={() => setIsWhole(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2, borderColor: colors.navy},
});
