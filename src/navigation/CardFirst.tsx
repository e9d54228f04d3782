import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import {AfterFirstPaint} from '../components/AfterFirstPaint';
import {layout} from '../components/layout';
import {useCalendar} from '../hooks/useStores';
import {common} from '../i18n/common';
import {outlookAt} from '../lib/waste/tonight';
import {SavedCard} from '../screens/Home/SavedCard';
import {TabHeader} from './header';

/**
 * Loading and mounting the navigators is much of start-up. So the first frame
 * is the top of Home without them, and `children` take its place in the next.
 */
export function CardFirst({children}: {children: ReactNode}): ReactNode {
  const {formatMessage: t} = useIntl();
  const calendar = useCalendar();
  const [outlook] = useState(() => outlookAt(calendar, new Date()));
  if (!outlook) return children;
  return (
    <AfterFirstPaint
      placeholder={
        <>
          <TabHeader title={t(common.appName)} />
          <View style={layout.padded}>
            <SavedCard outlook={outlook} />
          </View>
        </>
      }>
      {children}
    </AfterFirstPaint>
  );
}
