import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {useHandOff} from '../hooks/useHandOff';
import {useReminders} from '../hooks/useReminders';
import {common} from '../i18n/common';
import type {AccessProblem, NotificationKind} from '../lib/notificationAccess';
import {Banner} from './Banner';
import {Button} from './Button';

const m = defineMessages({
  reminder: {id: 'access.reminder', defaultMessage: 'Reminders are off'},
  alert: {id: 'access.alert', defaultMessage: 'Alerts cannot be notified'},
  neverAsked: {
    id: 'access.neverAsked',
    defaultMessage: 'The app needs your permission to show notifications.',
  },
  refused: {
    id: 'access.refused',
    defaultMessage: 'Notifications were not allowed. You can allow them now.',
  },
  refusedForGood: {
    id: 'access.refusedForGood',
    defaultMessage:
      'Notifications are blocked for this app. Allow them in Settings, then come back here.',
  },
  revoked: {
    id: 'access.revoked',
    defaultMessage:
      'Notifications for this app have been switched off. Switch them on in Settings, then come back here.',
  },
  channelBlocked: {
    id: 'access.channelBlocked',
    defaultMessage:
      'This kind of notification is switched off. Switch it on in Settings.',
  },
  unsupported: {
    id: 'access.unsupported',
    defaultMessage: 'This browser cannot show notifications.',
  },
  inBrowser: {
    id: 'access.inBrowser',
    defaultMessage:
      'Allow notifications in the browser’s settings for this site.',
  },
  allow: {id: 'access.allow', defaultMessage: 'Allow notifications'},
  check: {id: 'access.check', defaultMessage: 'Check again'},
});

type Props = {kind: NotificationKind; problem: AccessProblem};

/** One true message and one working button for each state of the permission. */
export function AccessBanner({kind, problem}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const reminders = useReminders();
  const {openSettings} = useHandOff();
  const canPrompt = problem === 'neverAsked' || problem === 'refused';
  const isFixable = problem !== 'unsupported';
  const page =
    problem === 'channelBlocked'
      ? (`${kind}Channel` as const)
      : 'notifications';
  const isInBrowser = isFixable && !canPrompt && !openSettings;
  return (
    <Banner
      icon="notifications-off"
      title={t(m[kind])}
      text={t(isInBrowser ? m.inBrowser : m[problem])}>
      {canPrompt || isInBrowser ? (
        <Button
          label={canPrompt ? m.allow : m.check}
          onPress={reminders.askPermission}
        />
      ) : (
        isFixable && (
          <Button
            label={common.openSettings}
            onPress={() => openSettings?.(page)}
          />
        )
      )}
    </Banner>
  );
}
