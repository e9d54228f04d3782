import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useFeed} from '../hooks/queries/feed';
import {compareText, fold} from '../lib/text';
import {RadioRow} from './RadioRow';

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
        <RadioRow
          key={id ?? 'all'}
          title={name}
          isOn={id === townId}
          onPress={() => onChoose(id)}
        />
      ))}
    </View>
  );
}
