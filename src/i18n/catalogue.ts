import {createIntl, type IntlShape} from 'react-intl';

import italian from '../../messages/it.json';
import type {Language} from '../services/environment';

/** English needs no catalogue: it is each message's `defaultMessage`. */
export function intlFor(language: Language): IntlShape {
  // British, for day-first dates.
  const english = 'en-GB';
  return createIntl({
    locale: language === 'it' ? 'it' : english,
    defaultLocale: english,
    messages:
      language === 'it'
        ? Object.fromEntries(
            Object.entries(italian).map(([id, {it}]) => [id, it]),
          )
        : {},
  });
}
