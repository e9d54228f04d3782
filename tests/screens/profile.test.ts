import {
  expectText,
  moveIn,
  openFromMore,
  openTab,
  restart,
  takePhoto,
  tap,
  type,
} from './support/app';

import {screen} from '@testing-library/react-native';
import {openSettings} from 'expo-linking';
import {Modal} from 'react-native';

import {camera, files} from './support/camera';

describe('the profile photo', () => {
  test('check 10: a camera photo is kept as a 512 px JPEG and survives a restart', async () => {
    await moveIn();
    await takePhoto();
    const {source} = screen.getByLabelText('Profile photo').props;
    expect(source.uri).toMatch(/^file:\/\/\/documents\//);
    await restart();
    await openFromMore('Profile');
    expect(screen.getByLabelText('Profile photo')).toHaveProp('source', source);
    expect([...files]).toEqual([
      [source.uri, {width: 512, height: 512, format: 'jpeg'}],
    ]);
  });

  test('is changed and removed on the page, with no modal under the picker', async () => {
    await moveIn();
    await takePhoto();
    await tap('Change photo');
    expectText('Gallery');
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    await tap('Remove');
    expect(screen.queryByLabelText('Profile photo')).toBeNull();
    expect(files.size).toBe(0);
  });

  test('a denied camera is explained, with a link to Settings', async () => {
    camera.isAllowed = false;
    await moveIn();
    await takePhoto();
    expectText('To take a photo, allow the camera in Settings.');
    await tap('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

test('a name of 40 characters is kept, and one of 41 is refused', async () => {
  await moveIn();
  await openFromMore('Profile');
  await type('Display name (optional)', 'a'.repeat(40));
  await type('Display name (optional)', 'a'.repeat(41));
  expectText('Use at most 40 characters.');
  await restart();
  await openTab('More');
  expectText('a'.repeat(40));
});
