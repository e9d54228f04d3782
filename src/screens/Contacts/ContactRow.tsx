import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ListRow} from '../../components/ListRow';
import {commonPhrases} from '../../i18n/common';
import type {Contact} from '../../lib/feed/records';
import {displayPhone} from '../../lib/phone';
import {colors} from '../../lib/theme';
import type {Calls} from './useCalls';

type Props = Pick<Calls, 'controlFor'> & {contact: Contact};

export const ContactRow = memo(function ContactRow({
  contact,
  controlFor,
}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const {name, phone, notes, sourceName} = contact;
  return (
    <ListRow
      icon="phone"
      tint={colors.blue}
      title={name}
      details={[
        displayPhone(phone),
        notes,
        sourceName && t(commonPhrases.source, {name: sourceName}),
      ]}
      {...controlFor(contact)}
    />
  );
});
