import {defineMessages, type MessageDescriptor} from 'react-intl';

import type {Holiday} from '../lib/waste/holidays';

export const holidayNames: Record<Holiday, MessageDescriptor> = defineMessages({
  newYear: {id: 'holiday.newYear', defaultMessage: 'New Year’s Day'},
  epiphany: {id: 'holiday.epiphany', defaultMessage: 'Epiphany'},
  easter: {id: 'holiday.easter', defaultMessage: 'Easter Sunday'},
  easterMonday: {id: 'holiday.easterMonday', defaultMessage: 'Easter Monday'},
  liberation: {id: 'holiday.liberation', defaultMessage: 'Liberation Day'},
  labour: {id: 'holiday.labour', defaultMessage: 'Labour Day'},
  republic: {id: 'holiday.republic', defaultMessage: 'Republic Day'},
  assumption: {id: 'holiday.assumption', defaultMessage: 'Ferragosto'},
  francis: {id: 'holiday.francis', defaultMessage: 'St Francis’s Day'},
  allSaints: {id: 'holiday.allSaints', defaultMessage: 'All Saints’ Day'},
  immaculate: {
    id: 'holiday.immaculate',
    defaultMessage: 'Immaculate Conception',
  },
  christmas: {id: 'holiday.christmas', defaultMessage: 'Christmas Day'},
  stephen: {id: 'holiday.stephen', defaultMessage: 'St Stephen’s Day'},
});
