import {useIntl} from 'react-intl';

import {icons, type IconName} from '../../components/Icon';
import {useFeed} from '../../hooks/queries/feed';
import {usePlaces} from '../../hooks/queries/places';
import {usePlaceName} from '../../hooks/usePlaceName';
import {categoryNames} from '../../i18n/content';
import {favouriteMessages} from '../../i18n/favourites';
import {kindNames} from '../../i18n/places';
import {findPlace} from '../../lib/places/findPlace';
import type {Favourite} from '../../types/favourites';

type Description = {
  icon: IconName;
  title: string;
  /** What the icon stands for. */
  type?: string;
  isGone?: boolean;
};

/** A favourite as its target is now, or as it was stored if that is gone or not loaded. */
export function useDescribe(): (favourite: Favourite) => Description {
  const {formatMessage: t} = useIntl();
  const content = useFeed().feed?.content;
  const {places} = usePlaces(false);
  const nameOf = usePlaceName();

  return ({targetType, targetId: id, title}) => {
    const isPlace = targetType === 'place';
    const place = isPlace && places && findPlace(places, {id, name: title});
    if (place) {
      return {
        icon: icons[place.kind],
        title: nameOf(place),
        type: t(kindNames[place.kind]),
      };
    }
    const item = !isPlace && content?.find(other => other.id === id);
    if (item) {
      return {
        icon: icons[item.category],
        title: item.title,
        type: t(categoryNames[item.category]),
      };
    }
    const isGone = (isPlace ? places : content) !== undefined;
    return {
      icon: isPlace ? 'place' : 'article',
      title,
      type: isGone ? t(favouriteMessages.gone) : undefined,
      isGone,
    };
  };
}
