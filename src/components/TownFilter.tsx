import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {useFeed} from '../hooks/queries/feed';
import {townMessages} from '../i18n/towns';
import type {StackRoutes, TownAnswer} from '../types/routes';
import {Button} from './Button';

type Props = {townId: string | null; onChange: (townId: string | null) => void};

/** Opens the page of towns, which answers through the params of this screen's route. */
export function TownFilter({townId, onChange}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const navigation =
    useNavigation<NavigationProp<StackRoutes, 'ContentList'>>();
  const route = useRoute<RouteProp<Record<string, TownAnswer | undefined>>>();
  const chosenTownId = route.params?.chosenTownId;
  const name =
    useFeed().feed?.municipalities.find(({id}) => id === townId)?.name ??
    t(townMessages.all);

  const take = useEffectEvent((id: string | null) => {
    navigation.setParams({chosenTownId: undefined});
    onChange(id);
  });
  useEffect(() => {
    if (chosenTownId !== undefined) take(chosenTownId);
  }, [chosenTownId]);

  return (
    <Button
      look="outlined"
      icon="filter-list"
      label={`${t(townMessages.town)}: ${name}`}
      onPress={() =>
        navigation.navigate('FilterTown', {
          townId,
          replyTo: {source: route.key, target: navigation.getState().key},
        })
      }
    />
  );
}
