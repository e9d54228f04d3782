import {useRoute, type RouteProp} from '@react-navigation/native';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {FleetingButton} from '../../components/FleetingButton';
import {layout} from '../../components/layout';
import {useNow} from '../../hooks/useRuntime';
import {activeAlerts} from '../../lib/feed/content';
import type {CivicAlert} from '../../lib/feed/records';
import type {TabRoutes} from '../../types/routes';
import {AlertCard} from './AlertCard';

const phrases = defineMessages<{more: {count: number}}>({
  more: {id: 'alerts.more', defaultMessage: 'More alerts ({count})'},
});

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 10;
/** For Home to come forward and take its size. */
const SETTLING_TIME = 300;

export type ScrollTo = (view: View) => void;

type Props = {alerts: CivicAlert[]; townId: string | null; scrollTo: ScrollTo};

/** The active alerts. One whose notification was tapped comes first, and is scrolled to. */
export function Alerts({alerts, townId, scrollTo}: Props): ReactElement | null {
  const {formatMessage: t} = useIntl();
  // A new object at each tap, even on the same alert.
  const tap = useRoute<RouteProp<TabRoutes, 'Home'>>().params;
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const list = useRef<View>(null);
  const active = activeAlerts(alerts, townId, useNow());
  const tapped = active.filter(({id}) => id === tap?.alertId);
  const isListed = tapped.length > 0;

  useEffect(() => {
    if (!isListed) return;
    const timer = setTimeout(
      () => list.current && scrollTo(list.current),
      SETTLING_TIME,
    );
    return () => clearTimeout(timer);
  }, [isListed, scrollTo, tap]);

  if (active.length === 0) return null;
  const ordered = [...tapped, ...active.filter(alert => alert !== tapped[0])];
  return (
    <View ref={list} collapsable={false} style={layout.stack}>
      {ordered.slice(0, limit).map(alert => (
        <AlertCard key={alert.id} alert={alert} />
      ))}
      {active.length > limit && (
        <FleetingButton
          look="outlined"
          label={t(phrases.more, {count: active.length - limit})}
          onPress={() => setLimit(limit + SHOWN_PER_TAP)}
        />
      )}
    </View>
  );
}
