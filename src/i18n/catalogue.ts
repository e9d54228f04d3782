import {createIntl, type IntlShape} from 'react-intl';

import italian from '../../messages/it.json';

/** British, for day-first dates. */
const ENGLISH = 'en-GB';

/** English needs no catalogue: it is each message's `defaultMessage`. */
export function intlFor(language: string | null): IntlShape {
  const isItalian = language === 'it';
  return createIntl({
    locale: isItalian ? 'it' : ENGLISH,
    defaultLocale: ENGLISH,
    messages: isItalian
      ? Object.fromEntries(
          Object.entries(italian).map(([id, {it}]) => [id, it]),
        )
      : {},
  });
}
