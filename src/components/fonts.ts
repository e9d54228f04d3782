import {Platform} from 'react-native';

// Embedded in the native build, so nothing waits for them. iOS knows a font by its PostScript name, Android by its file's.
const IS_IOS = Platform.OS === 'ios';

export const TITLE_FONT = IS_IOS ? 'Rubik-Medium' : 'Rubik_500Medium';
export const ICON_FONT = IS_IOS ? 'MaterialIcons-Regular' : 'MaterialIcons';
