import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {layout} from '../../components/layout';
import {ReminderWarning} from '../../components/ReminderWarning';
import {Tappable} from '../../components/Tappable';
import {cardStyle} from '../../components/TonightCard';
import {useHasUnsavedEdits} from '../../hooks/useDraft';
import {useNow} from '../../hooks/useRuntime';
import {useCalendar, useUnreadable} from '../../hooks/useStores';
import {wasteMessages} from '../../i18n/waste';
import {colors} from '../../lib/theme';
import {outlookAt} from '../../lib/waste/tonight';
import {SavedCard} from './SavedCard';

const m = defineMessages({
  setUp: {id: 'collectionCard.setUp', defaultMessage: 'Set up your calendar'},
  open: {id: 'collectionCard.open', defaultMessage: 'Waste calendar'},
});

function UnsavedNote(): ReactNode {
  const {formatMessage: t} = useIntl();
  const isFocused = useIsFocused();
  return (
    useHasUnsavedEdits() &&
    isFocused && <Banner icon="edit" text={t(wasteMessages.unsaved)} />
  );
}

export function CollectionCard(): ReactElement {
  const {formatMessage: t} = useIntl();
  const navigation = useNavigation();
  const calendar = useCalendar();
  const outlook = outlookAt(calendar, useNow());
  if (useUnreadable('calendar')) return <ReminderWarning />;

  return (
    <View style={layout.stack}>
      <Tappable onPress={() => navigation.navigate('Tabs', {screen: 'Waste'})}>
        {outlook ? (
          <SavedCard outlook={outlook}>
            <UnsavedNote />
          </SavedCard>
        ) : (
          <View style={cardStyle}>
            <AppText color={colors.paleBlue}>{t(m.open)}</AppText>
            <View style={layout.row}>
              <AppText
                variant="title"
                role="none"
                color={colors.surface}
                style={layout.fill}>
                {t(m.setUp)}
              </AppText>
              <Icon name="chevron-right" color={colors.surface} />
            </View>
            <UnsavedNote />
          </View>
        )}
      </Tappable>
      <ReminderWarning />
    </View>
  );
}
