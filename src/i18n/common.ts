import {defineMessages} from 'react-intl';

export const common = defineMessages({
  appName: {id: 'common.appName', defaultMessage: 'Local Civic Info'},
  cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
  close: {id: 'common.close', defaultMessage: 'Close'},
  retry: {id: 'common.retry', defaultMessage: 'Retry'},
  loading: {id: 'common.loading', defaultMessage: 'Loading…'},
  share: {id: 'common.share', defaultMessage: 'Share'},
  remove: {id: 'common.remove', defaultMessage: 'Remove'},
  settings: {id: 'common.settings', defaultMessage: 'Settings'},
  openSettings: {id: 'common.openSettings', defaultMessage: 'Open Settings'},
  chooseTown: {id: 'common.chooseTown', defaultMessage: 'Choose your town'},
  osmCredit: {
    id: 'common.osmCredit',
    defaultMessage: '© OpenStreetMap contributors',
  },
  unreadable: {
    id: 'common.unreadable',
    defaultMessage:
      'Could not save over data that cannot be read. See the notice on Home.',
  },
  diskFull: {
    id: 'common.diskFull',
    defaultMessage:
      'Could not save. Free some space on the phone and try again.',
  },
  failed: {
    id: 'common.failed',
    defaultMessage: 'That did not work. Please try again.',
  },
  disclaimer: {
    id: 'common.disclaimer',
    defaultMessage:
      'This is not an official app of any municipality or public body. Its information comes from public sources and may be out of date.',
  },
});

export const commonPhrases = defineMessages<{
  source: {name: string};
  tooLong: {max: number};
}>({
  source: {id: 'common.source', defaultMessage: 'Source: {name}'},
  tooLong: {
    id: 'common.tooLong',
    defaultMessage: 'Use at most {max} characters.',
  },
});

export const titles = defineMessages({
  Home: {id: 'titles.Home', defaultMessage: 'Home'},
  Map: {id: 'titles.Map', defaultMessage: 'Map'},
  Waste: {id: 'titles.Waste', defaultMessage: 'Waste'},
  Contacts: {id: 'titles.Contacts', defaultMessage: 'Contacts'},
  More: {id: 'titles.More', defaultMessage: 'More'},
  Calendar: {id: 'titles.WasteEditor', defaultMessage: 'Calendar'},
  Rhythm: {id: 'titles.WasteRhythm', defaultMessage: 'How often'},
  OtherWaste: {id: 'titles.OtherWaste', defaultMessage: 'Other waste'},
  ReminderHelp: {id: 'titles.ReminderHelp', defaultMessage: 'Help'},
  ContentList: {id: 'titles.ContentList', defaultMessage: 'News'},
  Favourites: {id: 'titles.Favourites', defaultMessage: 'Favourites'},
  Profile: {id: 'titles.Profile', defaultMessage: 'Profile'},
  Settings: {id: 'titles.Settings', defaultMessage: 'Settings and About'},
});
