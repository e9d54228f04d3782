import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {useFeed} from '../hooks/queries/feed';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {TownList} from './TownList';

const m = defineMessages({
  town: {id: 'townFilter.town', defaultMessage: 'Municipality'},
  all: {id: 'townFilter.all', defaultMessage: 'All towns'},
});

type Props = {townId: string | null; onChange: (townId: string | null) => void};

export function TownFilter({townId, onChange}: Props): ReactElement {
  const {formatMessage: t} = useIntl();
  const [isOpen, setIsOpen] = useState(false);
  const name =
    useFeed().feed?.municipalities.find(({id}) => id === townId)?.name ??
    t(m.all);
  function choose(id: string | null): void {
    onChange(id);
    setIsOpen(false);
  }
  return (
    <>
      <Button
        look="outlined"
        icon="filter-list"
        label={`${t(m.town)}: ${name}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          icon="location-city"
          title={t(m.town)}
          onClose={() => setIsOpen(false)}>
          <TownList
            label={t(m.town)}
            allLabel={t(m.all)}
            townId={townId}
            onChoose={choose}
          />
        </Sheet>
      )}
    </>
  );
}
