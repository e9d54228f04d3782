import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Banner} from '../../components/Banner';
import {TonightCard} from '../../components/TonightCard';
import {useCalendar} from '../../hooks/useStores';
import {wasteMessages} from '../../i18n/waste';
import type {Outlook} from '../../lib/waste/tonight';

const m = defineMessages({
  question: {
    id: 'collectionCard.question',
    defaultMessage:
      'Tap here to answer one question, so that the evenings are right.',
  },
});

type Props = {outlook: Outlook; children?: ReactNode};

/** Tonight's card, with what Home must say about the saved calendar. */
export function SavedCard({outlook, children}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const calendar = useCalendar();
  return (
    <TonightCard outlook={outlook}>
      {calendar.leaflet === 'unknown' && (
        <Banner tone="info" icon="help-outline" text={t(m.question)} />
      )}
      {!calendar.enabled && (
        <Banner icon="notifications-off" text={t(wasteMessages.switchedOff)} />
      )}
      {children}
    </TonightCard>
  );
}
