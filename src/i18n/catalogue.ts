import {
  createIntl,
  ReactIntlErrorCode,
  type IntlShape,
  type MessageFormatElement,
} from 'react-intl';

import catalogue from '../../messages/it.json';

/** British, for day-first dates. */
const ENGLISH = 'en-GB';

/** Plain text is handed over as already parsed, which spares it the ICU machinery at every use. */
function prepare(message: string): string | MessageFormatElement[] {
  return message.includes('{') ? message : [{type: 0, value: message}];
}

export function intlFor(language: string | null): IntlShape {
  const column = language === 'it' ? 'it' : 'en';
  const messages = Object.entries(catalogue).map(([id, texts]) => [
    id,
    prepare(texts[column]),
  ]);
  return createIntl({
    // Given a `locale`, the library has the system list all that it supports, which
    // slows start-up. Given none, it complains and takes the default.
    locale: '',
    defaultLocale: column === 'it' ? 'it' : ENGLISH,
    messages: Object.fromEntries(messages),
    onError(error) {
      if (error.code !== ReactIntlErrorCode.INVALID_CONFIG)
        console.error(error);
    },
  });
}
