import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {layout} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {TextField} from '../../components/TextField';
import {useDraft, useDraftActions} from '../../hooks/useDraft';
import {commonPhrases} from '../../i18n/common';
import {rowName, wasteName} from '../../i18n/waste';
import {newEntry, toggleEntry} from '../../lib/waste/entries';
import {
  labelLength,
  labelsUsed,
  MAX_LABEL_LENGTH,
  readLabel,
  type LabelProblem,
} from '../../lib/waste/labels';
import type {StackProps} from '../../types/routes';

const m = defineMessages({
  label: {id: 'otherWaste.label', defaultMessage: 'What is collected?'},
  add: {id: 'otherWaste.add', defaultMessage: 'Add'},
  used: {id: 'otherWaste.used', defaultMessage: 'Names already entered'},
  empty: {
    id: 'otherWaste.empty',
    defaultMessage: 'Write a name, such as “Nappies”.',
  },
  duplicate: {
    id: 'otherWaste.duplicate',
    defaultMessage: 'This day already has that.',
  },
});

const phrases = defineMessages<{length: {length: number; max: number}}>({
  length: {
    id: 'otherWaste.length',
    defaultMessage: '{length} of {max} characters',
  },
});

export function OtherWaste({
  route,
  navigation,
}: StackProps<'OtherWaste'>): ReactElement {
  const {weekday} = route.params;
  const intl = useIntl();
  const {formatMessage: t} = intl;
  const {entries, leaflet} = useDraft();
  const {edit} = useDraftActions();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<LabelProblem>();
  const length = labelLength(typed);
  const problem = length > MAX_LABEL_LENGTH ? 'tooLong' : refused;
  const [used] = useState(() => labelsUsed(entries));

  function add(label: string): void {
    const result = readLabel(label, weekday, entries, wasteType =>
      wasteName(intl, {wasteType}),
    );
    if (typeof result === 'string') return setRefused(result);
    edit(plan => ({
      entries: toggleEntry(plan.entries, newEntry(weekday, result)),
    }));
    navigation.goBack();
  }

  return (
    <Page>
      <AppText variant="heading">{rowName(intl, weekday, leaflet)}</AppText>
      <TextField
        autoFocus
        label={t(m.label)}
        hint={t(phrases.length, {length, max: MAX_LABEL_LENGTH})}
        value={typed}
        error={
          problem === 'tooLong'
            ? t(commonPhrases.tooLong, {max: MAX_LABEL_LENGTH})
            : problem && t(m[problem])
        }
        onChangeText={text => {
          setTyped(text);
          setRefused(undefined);
        }}
        onSubmitEditing={() => add(typed)}
      />
      <Button label={m.add} onPress={() => add(typed)} />
      {used.length > 0 && (
        <View style={layout.stack}>
          <AppText variant="strong">{t(m.used)}</AppText>
          {used.map(label => (
            <ListRow
              key={label}
              icon="label"
              title={label}
              onPress={() => add(label)}
            />
          ))}
        </View>
      )}
    </Page>
  );
}
