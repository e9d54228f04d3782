import {Component, type ReactNode} from 'react';
import {Pressable, View, type ViewProps} from 'react-native';

/** Where the map was last told to go. */
export const animateToRegion = jest.fn();

class MapView extends Component<ViewProps & {onMapReady: () => void}> {
  animateToRegion = animateToRegion;

  componentDidMount() {
    this.props.onMapReady();
  }

  render() {
    return <View {...this.props} />;
  }
}

function Contents({children}: {children: ReactNode}) {
  return <View>{children}</View>;
}

function Image(props: ViewProps) {
  return <View {...props} />;
}

/** Jest has no gestures: a test fires `swipeableOpen` on the row instead. */
export const Swipeable = Contents;

export const maps = {__esModule: true, default: MapView, Marker: Pressable};

export const bottomSheet = {
  __esModule: true,
  default: Contents,
  BottomSheetScrollView: Contents,
};

export const image = {
  Image: Object.assign(Image, {
    clearMemoryCache: async () => true,
    clearDiskCache: async () => true,
  }),
};
