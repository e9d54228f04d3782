import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Banner} from '../../components/Banner';
import {FleetingButton} from '../../components/FleetingButton';
import {
  useAccessProblem,
  useReminderProblem,
  useReminders,
} from '../../hooks/useReminders';
import {
  useAlertOffer,
  useAlertOfferActions,
  useSettings,
} from '../../hooks/useStores';

const m = defineMessages({
  text: {
    id: 'alertOffer.text',
    defaultMessage:
      'Would you like a notification when the app finds a new alert for your town?',
  },
  allow: {id: 'alertOffer.allow', defaultMessage: 'Allow notifications'},
  dismiss: {id: 'alertOffer.dismiss', defaultMessage: 'No, thanks'},
});

function Offer(): ReactElement | null {
  const {formatMessage: t} = useIntl();
  const {askPermission} = useReminders();
  const {dismiss} = useAlertOfferActions();
  // The waste card is then asking for the same permission.
  if (useReminderProblem() === 'neverAsked') return null;
  return (
    <Banner tone="info" icon="notifications" title={t(m.text)}>
      <FleetingButton label={m.allow} onPress={askPermission} />
      <FleetingButton look="outlined" label={m.dismiss} onPress={dismiss} />
    </Banner>
  );
}

/** Says what the permission is for, until its prompt is answered or the offer is turned down. */
export function AlertOffer(): ReactElement | null {
  const {alertsEnabled} = useSettings();
  const {isDismissed} = useAlertOffer();
  const isUnasked = useAccessProblem('alert') === 'neverAsked';
  return alertsEnabled && isUnasked && !isDismissed ? <Offer /> : null;
}
