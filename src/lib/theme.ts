import type {PlaceKind} from '../types/places';
import type {WasteType} from '../types/waste';

export const colors = {
  surface: '#FFFFFF',
  blue: '#0066FF',
  /** Blue text on a tinted ground, where the main blue lacks contrast. */
  deepBlue: '#004FC7',
  paleBlue: '#EAF2FF',
  navy: '#0A1F66',
  text: '#1B1D24',
  muted: '#565B68',
  outline: '#858B99',
  hairline: '#DFE2E8',
  paleGrey: '#F3F4F7',
  amber: '#744300',
  paleAmber: '#FFF3D6',
  green: '#17632E',
  paleGreen: '#E6F5EA',
  red: '#BA1A1A',
  scrim: '#00000080',
} as const;

export const spacing = {xs: 4, s: 8, m: 12, l: 16, page: 20} as const;
export const radius = {box: 12, sheet: 20, pill: 28} as const;
export const TOUCH_TARGET = 48;
/** Above this font scale, what stood side by side is stacked. */
export const LARGE_TEXT = 1.2;

/** UNI 11686 bin colours: `fill` under `ink`, and `tint` for an icon on white. */
export const binColors: Record<
  WasteType,
  {fill: string; ink: string; tint: string}
> = {
  organic: {fill: '#7A4A21', ink: colors.surface, tint: '#7A4A21'},
  paper: {fill: '#1558B0', ink: colors.surface, tint: '#1558B0'},
  plastic_metal: {fill: '#FFD21F', ink: colors.text, tint: '#A37A00'},
  glass: {fill: '#1E7A3C', ink: colors.surface, tint: '#1E7A3C'},
  residual: {fill: '#5C626E', ink: colors.surface, tint: '#5C626E'},
  other: {fill: '#6A3FA0', ink: colors.surface, tint: '#6A3FA0'},
};

/** Android keeps only a pin colour's hue, so these are far apart in hue. */
export const pinColors: Record<PlaceKind | 'spot', string> = {
  townhall: colors.blue,
  hospital: '#E8710A',
  recycling: binColors.glass.fill,
  spot: binColors.other.fill,
};
