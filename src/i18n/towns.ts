import {defineMessages} from 'react-intl';

export const townMessages = defineMessages({
  town: {id: 'townFilter.town', defaultMessage: 'Municipality'},
  all: {id: 'townFilter.all', defaultMessage: 'All towns'},
});
