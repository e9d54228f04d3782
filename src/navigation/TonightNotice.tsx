import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {layout} from '../components/layout';
import {Tappable} from '../components/Tappable';
import {useTonight} from '../hooks/useTonight';
import {common} from '../i18n/common';
import {wasteLine} from '../i18n/waste';
import {colors, spacing} from '../lib/theme';

export function TonightNotice({
  isHome,
}: {
  isHome: boolean;
}): ReactElement | null {
  const intl = useIntl();
  const isFocused = useIsFocused();
  const {collection, dismiss} = useTonight(
    isFocused ? (isHome ? 'home' : 'otherTab') : 'noTab',
  );
  if (!collection) return null;
  return (
    <View role="alert" aria-live="polite" style={[layout.row, styles.notice]}>
      <AppText variant="strong" color={colors.surface} style={layout.fill}>
        {wasteLine(intl, 'tomorrow', collection.entries)}
      </AppText>
      <Tappable
        aria-label={intl.formatMessage(common.close)}
        onPress={dismiss}
        style={styles.close}>
        <Icon name="close" color={colors.surface} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {paddingLeft: spacing.page, backgroundColor: colors.navy},
  close: {alignItems: 'center', justifyContent: 'center'},
});
