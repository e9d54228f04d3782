import type {ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {useUnreadable} from '../hooks/useStores';
import {Banner} from './Banner';
import {Button} from './Button';

const titles = defineMessages({
  draft: {
    id: 'unreadable.draft',
    defaultMessage: 'Your unsaved changes could not be read',
  },
  settings: {
    id: 'unreadable.settings',
    defaultMessage: 'Your settings could not be read',
  },
  history: {
    id: 'unreadable.history',
    defaultMessage: 'Your earlier answers could not be read',
  },
  notifiedAlerts: {
    id: 'unreadable.notifiedAlerts',
    defaultMessage: 'The list of alerts already notified could not be read',
  },
  alertOffer: {
    id: 'unreadable.alertOffer',
    defaultMessage: 'Your answer about alerts could not be read',
  },
  favourites: {
    id: 'unreadable.favourites',
    defaultMessage: 'Your favourites could not be read',
  },
  profile: {
    id: 'unreadable.profile',
    defaultMessage: 'Your profile could not be read',
  },
});

const m = defineMessages({
  text: {
    id: 'unreadable.text',
    defaultMessage:
      'Nothing has been deleted. Updating the app may bring it back.',
  },
  afresh: {id: 'unreadable.afresh', defaultMessage: 'Start afresh'},
});

type Name = keyof typeof titles;

/** All but the calendar, whose notice is among the reminders' warnings. */
export const RECORD_NAMES = Object.keys(titles) as Name[];

export function UnreadableNotice({name}: {name: Name}): ReactNode {
  const {formatMessage: t} = useIntl();
  const startAfresh = useUnreadable(name);
  return (
    startAfresh && (
      <Banner title={t(titles[name])} text={t(m.text)}>
        <Button look="outlined" label={m.afresh} onPress={startAfresh} />
      </Banner>
    )
  );
}
