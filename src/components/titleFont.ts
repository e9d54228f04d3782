import {Platform} from 'react-native';

/** Embedded in the native build. iOS knows it by its PostScript name, Android by its file's. */
export const TITLE_FONT =
  Platform.OS === 'ios' ? 'Rubik-Medium' : 'Rubik_500Medium';
