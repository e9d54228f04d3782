import {Rubik_500Medium} from '@expo-google-fonts/rubik/500Medium';
import {FontDisplay, loadAsync} from 'expo-font';

export const TITLE_FONT = 'Rubik, sans-serif';

// Titles show in the fallback until it arrives, and stay so if it does not.
loadAsync('Rubik', {uri: Rubik_500Medium, display: FontDisplay.SWAP}).catch(
  () => undefined,
);
