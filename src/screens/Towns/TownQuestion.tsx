import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';

import {useFeed, useHomeTown} from '../../hooks/queries/feed';
import {useUnreadable} from '../../hooks/useStores';

/** Opens the list of towns, once, when the feed is there and does not hold the resident's. */
export function TownQuestion(): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {feed} = useFeed();
  const town = useHomeTown();
  // No answer could be stored, and Home says why.
  const isUnreadable = useUnreadable('settings') !== undefined;
  const isMissing = feed !== undefined && !town && !isUnreadable;
  const hasAsked = useRef(false);

  useEffect(() => {
    if (!isMissing) {
      hasAsked.current = false;
    } else if (isFocused && !hasAsked.current) {
      hasAsked.current = true;
      navigation.navigate('HomeTown');
    }
  }, [isFocused, isMissing, navigation]);

  return null;
}
