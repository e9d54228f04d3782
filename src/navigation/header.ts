import {TITLE_FONT} from '../components/fonts';
import {colors} from '../lib/theme';

export const HEADER = {
  headerTintColor: colors.navy,
  headerTitleStyle: {
    fontFamily: TITLE_FONT,
    fontSize: 20,
    fontWeight: 'normal',
  },
} as const;
