import {Image} from 'expo-image';
import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {countGraphemes} from 'unicode-segmenter/grapheme';

import {AppText} from '../components/AppText';
import {Banner} from '../components/Banner';
import {Button} from '../components/Button';
import {FleetingButton} from '../components/FleetingButton';
import {Icon} from '../components/Icon';
import {layout} from '../components/layout';
import {Page} from '../components/Page';
import {TextField} from '../components/TextField';
import {UnreadableNotice} from '../components/UnreadableNotice';
import {useHandOff} from '../hooks/useHandOff';
import {useApplyPhoto} from '../hooks/useProfilePhoto';
import {useServices} from '../hooks/useRuntime';
import {useProfile, useProfileActions} from '../hooks/useStores';
import {useTapGuard} from '../hooks/useTapGuard';
import {common, commonPhrases} from '../i18n/common';
import {tidyLine} from '../lib/text';
import {colors} from '../lib/theme';

const m = defineMessages({
  name: {id: 'profile.name', defaultMessage: 'Display name (optional)'},
  photo: {id: 'profile.photo', defaultMessage: 'Profile photo'},
  change: {id: 'profile.change', defaultMessage: 'Change photo'},
  stays: {
    id: 'profile.stays',
    defaultMessage: 'The photo stays on this device.',
  },
  camera: {id: 'profile.camera', defaultMessage: 'Camera'},
  gallery: {id: 'profile.gallery', defaultMessage: 'Gallery'},
  denied: {
    id: 'profile.denied',
    defaultMessage: 'To take a photo, allow the camera in Settings.',
  },
});

const MAX_NAME_LENGTH = 40;
const fits = (name: string): boolean =>
  countGraphemes(tidyLine(name)) <= MAX_NAME_LENGTH;

export function Profile(): ReactElement {
  const {formatMessage: t} = useIntl();
  const {photos} = useServices();
  const {displayName, photoUri} = useProfile();
  const actions = useProfileActions();
  const {openSettings} = useHandOff();
  const applyPhoto = useApplyPhoto();
  const guardTaps = useTapGuard();
  const [name, setName] = useState(displayName);
  const [step, setStep] = useState<'choosing' | 'denied'>();

  function rename(typed: string): void {
    setName(typed);
    if (fits(typed)) actions.setName(tidyLine(typed));
  }

  async function change(
    outcome: Parameters<typeof applyPhoto>[0],
  ): Promise<void> {
    guardTaps();
    setStep((await applyPhoto(outcome)) ? 'denied' : undefined);
  }

  return (
    <Page>
      <UnreadableNotice name="profile" />
      <TextField
        label={t(m.name)}
        value={name}
        onChangeText={rename}
        error={
          fits(name)
            ? undefined
            : t(commonPhrases.tooLong, {max: MAX_NAME_LENGTH})
        }
      />
      <View style={styles.portrait}>
        {photoUri ? (
          <Image
            accessibilityLabel={t(m.photo)}
            source={{uri: photos.address(photoUri)}}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="person" size={72} color={colors.blue} />
        )}
      </View>
      <FleetingButton
        look="outlined"
        label={m.change}
        icon={step === 'choosing' ? 'expand-less' : 'expand-more'}
        aria-expanded={step === 'choosing'}
        onPress={() => setStep(step === 'choosing' ? undefined : 'choosing')}
      />
      {step === 'denied' && (
        <Banner text={t(m.denied)}>
          {openSettings && (
            <Button
              label={common.openSettings}
              onPress={() => openSettings('app')}
            />
          )}
        </Banner>
      )}
      {/* Not a sheet: closing a modal under the picker can freeze iOS. */}
      {step === 'choosing' && (
        <View style={layout.stack}>
          <Button
            icon="photo-camera"
            label={m.camera}
            onPress={() => change(photos.pick('camera'))}
          />
          <Button
            icon="photo-library"
            label={m.gallery}
            onPress={() => change(photos.pick('gallery'))}
          />
          {photoUri ? (
            <Button
              look="destructive"
              label={common.remove}
              onPress={() => change({photoUri: null})}
            />
          ) : null}
          <AppText variant="small" style={layout.centred}>
            {t(m.stays)}
          </AppText>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  portrait: {
    width: 120,
    height: 120,
    borderRadius: 60,
    overflow: 'hidden',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.paleBlue,
  },
});
