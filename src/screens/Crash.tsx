import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {layout} from '../components/layout';
import {Page} from '../components/Page';
import {useTapGuard} from '../hooks/useTapGuard';

const m = defineMessages({
  title: {id: 'crash.title', defaultMessage: 'Something went wrong'},
  text: {
    id: 'crash.text',
    defaultMessage:
      'Your calendar and reminders are safe. In an emergency, call 112.',
  },
  restart: {id: 'crash.restart', defaultMessage: 'Start again'},
});

export function Crash({onRestart}: {onRestart: () => void}): ReactElement {
  const {formatMessage: t} = useIntl();
  const guardTaps = useTapGuard();
  function restart(): void {
    guardTaps();
    onRestart();
  }
  return (
    <SafeAreaView style={layout.fill}>
      <Page dock={<Button label={m.restart} onPress={restart} />}>
        <EmptyState icon="error-outline" title={t(m.title)} text={t(m.text)} />
      </Page>
    </SafeAreaView>
  );
}
