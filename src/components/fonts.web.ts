import {Rubik_500Medium} from '@expo-google-fonts/rubik/500Medium';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import {FontDisplay, loadAsync} from 'expo-font';

export const TITLE_FONT = 'Rubik, sans-serif';
export const ICON_FONT = MaterialIcons.getFontFamily();

// Titles show in the fallback until their font arrives, and stay so if it does not.
loadAsync({
  ...MaterialIcons.font,
  Rubik: {uri: Rubik_500Medium, display: FontDisplay.SWAP},
}).catch(() => undefined);
