import {defineMessages} from 'react-intl';

export const favouriteMessages = defineMessages({
  gone: {id: 'unavailable.gone', defaultMessage: 'No longer available'},
});
