import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useFeed} from '../hooks/queries/feed';
import {compareText, fold} from '../lib/text';
import {colors} from '../lib/theme';
import {ListRow} from './ListRow';

type Props = {
  label: string;
  townId: string | null;
  /** Adds a first choice with this name, which stands for null. */
  allLabel?: string;
  onChoose: (townId: string | null) => void;
};

/** The anchor towns, then the rest by name. */
export function TownList({
  label,
  townId,
  allLabel,
  onChoose,
}: Props): ReactElement {
  const towns = [...(useFeed().feed?.municipalities ?? [])].sort(
    (a, b) =>
      Number(b.isAnchor) - Number(a.isAnchor) ||
      compareText(fold(a.name), fold(b.name)),
  );
  const choices = allLabel ? [{id: null, name: allLabel}, ...towns] : towns;
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(({id, name}) => (
        <ListRow
          key={id ?? 'all'}
          role="radio"
          aria-checked={id === townId}
          icon={
            id === townId ? 'radio-button-checked' : 'radio-button-unchecked'
          }
          tint={id === townId ? colors.blue : undefined}
          title={name}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}
