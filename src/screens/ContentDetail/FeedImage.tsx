import {Image} from 'expo-image';
import type {ReactElement} from 'react';

export function FeedImage({
  url,
  onError,
}: {
  url: string;
  onError: () => void;
}): ReactElement {
  return (
    <Image
      source={{uri: url}}
      onError={onError}
      style={{width: '100%', aspectRatio: 16 / 9}}
    />
  );
}
