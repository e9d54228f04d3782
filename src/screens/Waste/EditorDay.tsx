import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {eveningName, rowName, weekdayName} from '../../i18n/waste';
import {entriesKey, newEntry} from '../../lib/waste/entries';
import {shiftWeekday} from '../../lib/waste/week';
import {
  WASTE_TYPES,
  type Leaflet,
  type WasteEntry,
  type Weekday,
} from '../../types/waste';
import {AddTile, BinTile} from './Tile';

const phrases = defineMessages<{
  putOut: {evening: string};
  collected: {day: string};
}>({
  putOut: {id: 'editorDay.putOut', defaultMessage: 'Goes out on {evening}'},
  collected: {id: 'editorDay.collected', defaultMessage: 'Collected on {day}'},
});

const BUILT_IN = WASTE_TYPES.filter(type => type !== 'other');

/** `entries` are this day's. */
type Props = {weekday: Weekday; leaflet: Leaflet; entries: WasteEntry[]};

function Day({weekday, leaflet, entries}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const navigation = useNavigation();
  const name = rowName(intl, weekday, leaflet);
  // An unticked bin keeps its tile, its label and its rhythm, to be ticked again.
  const [tiles, setTiles] = useState(() =>
    BUILT_IN.map(wasteType => newEntry(weekday, {wasteType})),
  );
  const latest = [
    ...new Map([...tiles, ...entries].map(entry => [entry.id, entry])).values(),
  ];
  if (entriesKey(latest) !== entriesKey(tiles)) setTiles(latest);

  const tile = (entry: WasteEntry): ReactElement => (
    <BinTile
      key={entry.id}
      name={name}
      entry={entry}
      isOn={entries.some(({id}) => id === entry.id)}
    />
  );

  return (
    <>
      <AppText variant="heading">{name}</AppText>
      {leaflet !== 'unknown' && (
        <AppText variant="small">
          {leaflet === 'evenings'
            ? t(phrases.collected, {day: weekdayName(intl, weekday)})
            : t(phrases.putOut, {
                evening: eveningName(intl, shiftWeekday(weekday, -1)),
              })}
        </AppText>
      )}
      <View style={styles.tiles}>
        {latest.slice(0, BUILT_IN.length).map(tile)}
        <AddTile
          name={name}
          onPress={() => navigation.navigate('OtherWaste', {weekday})}
        />
        {latest.slice(BUILT_IN.length).map(tile)}
      </View>
    </>
  );
}

/** A tap redraws its own day only. */
export const EditorDay = memo(
  Day,
  (a, b) =>
    a.leaflet === b.leaflet && entriesKey(a.entries) === entriesKey(b.entries),
);

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 6,
    marginTop: 6,
  },
});
