import {Image} from 'expo-image';
import type {ReactElement} from 'react';

export type FeedImageProps = {url: string; onError: () => void};

export function FeedImage({url, onError}: FeedImageProps): ReactElement {
  return (
    <Image
      source={{uri: url}}
      onError={onError}
      style={{width: '100%', aspectRatio: 16 / 9}}
    />
  );
}
