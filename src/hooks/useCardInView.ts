import {useEffect, useRef, type RefObject} from 'react';
import type {ScrollView} from 'react-native';

import {useHistory} from './useStores';

/**
 * For a page that begins with tonight's card. It scrolls back to the card when
 * the card stands in for the evening notice, and at each new `tap` on a reminder.
 */
export function useCardInView(tap?: object): RefObject<ScrollView | null> {
  const page = useRef<ScrollView>(null);
  const {lastEveningShown} = useHistory();
  useEffect(() => {
    page.current?.scrollTo({y: 0, animated: false});
  }, [lastEveningShown, tap]);
  return page;
}
