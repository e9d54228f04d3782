import type {ReactElement} from 'react';

import type {FeedImageProps} from './FeedImage';

/** `crossOrigin` is what keeps a browser from sending the host's cookies. */
export function FeedImage({url, onError}: FeedImageProps): ReactElement {
  return (
    <img
      src={url}
      alt=""
      crossOrigin="anonymous"
      referrerPolicy="no-referrer"
      onError={onError}
      style={{width: '100%', aspectRatio: 16 / 9, objectFit: 'cover'}}
    />
  );
}
