import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {layout} from '../components/layout';
import {Tappable} from '../components/Tappable';
import {useReminderStatus} from '../hooks/useReminders';
import {useIsInForeground, useNow} from '../hooks/useRuntime';
import {useCalendar, useHistory, useHistoryActions} from '../hooks/useStores';
import {common} from '../i18n/common';
import {tomorrowLine} from '../i18n/waste';
import {colors, spacing} from '../lib/theme';
import {isoDate} from '../lib/time';
import {entriesKey} from '../lib/waste/entries';
import {remindedTonight} from '../lib/waste/tonight';

/**
 * A sync after the reminder time moves tonight's alarm to next week, even if it
 * was running late. So the app says once what goes out: by the card, where the
 * screen `hasCard`, and by this notice elsewhere.
 */
export function TonightNotice({
  hasCard = false,
}: {
  hasCard?: boolean;
}): ReactElement | null {
  const intl = useIntl();
  const calendar = useCalendar();
  const now = useNow();
  const {syncedAt} = useReminderStatus();
  const {lastEveningShown} = useHistory();
  const {markEveningShown} = useHistoryActions();
  const isFocused = useIsFocused();
  const isInView = useIsInForeground() && isFocused;
  const entries =
    syncedAt && isoDate(syncedAt) === isoDate(now)
      ? remindedTonight(calendar, syncedAt)
      : [];
  const evening = `${isoDate(now)}\n${entriesKey(entries)}`;
  const isDue = isInView && entries.length > 0 && evening !== lastEveningShown;

  useEffect(() => {
    if (isDue && hasCard) markEveningShown(evening);
  }, [evening, hasCard, isDue, markEveningShown]);

  if (!isDue || hasCard) return null;
  return (
    <View role="alert" aria-live="polite" style={[layout.row, styles.notice]}>
      <AppText variant="strong" color={colors.surface} style={layout.fill}>
        {tomorrowLine(intl, entries)}
      </AppText>
      <Tappable
        aria-label={intl.formatMessage(common.close)}
        onPress={() => markEveningShown(evening)}
        style={styles.close}>
        <Icon name="close" color={colors.surface} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {paddingLeft: spacing.page, backgroundColor: colors.navy},
  close: {alignItems: 'center', justifyContent: 'center'},
});
