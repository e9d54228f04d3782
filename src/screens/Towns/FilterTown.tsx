import {CommonActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Page} from '../../components/Page';
import {TownList} from '../../components/TownList';
import {townMessages} from '../../i18n/towns';
import type {StackProps, TownAnswer} from '../../types/routes';

/** The page of a `TownFilter`. */
export function FilterTown({
  navigation,
  route,
}: StackProps<'FilterTown'>): ReactElement {
  const {formatMessage: t} = useIntl();
  const {townId, replyTo} = route.params;

  function choose(chosenTownId: string | null): void {
    const answer: TownAnswer = {chosenTownId};
    navigation.dispatch({...CommonActions.setParams(answer), ...replyTo});
    navigation.goBack();
  }

  return (
    <Page>
      <TownList
        label={t(townMessages.town)}
        allLabel={t(townMessages.all)}
        townId={townId}
        onChoose={choose}
      />
    </Page>
  );
}
