import {
  Children,
  Component,
  useImperativeHandle,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {AppState, Pressable, View, type ViewProps} from 'react-native';

/** Where the map was last told to go. */
export const animateToRegion = jest.fn();

type Pin = ReactElement<{title: string}>;
let painted: Pin[] = [];

/** The names of the pins that Android would be showing. */
export const paintedPins = () => painted.map(pin => pin.props.title).sort();

/**
 * Keeps its markers as the library's MapView.java does: an insertion overwrites
 * its slot, one made while paused gets none, and only a slot can be removed.
 */
class MapView extends Component<ViewProps & {onMapReady: () => void}> {
  animateToRegion = animateToRegion;
  slots: Pin[] = [];
  isPaused = false;
  lifecycle = AppState.addEventListener('change', state => {
    this.isPaused = state !== 'active';
  });

  componentDidMount() {
    painted = [];
    this.componentDidUpdate({});
    this.props.onMapReady();
  }

  componentDidUpdate(previous: ViewProps) {
    const before = Children.toArray(previous.children) as Pin[];
    const after = Children.toArray(this.props.children) as Pin[];
    const lacks = (pins: Pin[], {key}: Pin) =>
      pins.every(pin => pin.key !== key);
    for (const [index, pin] of [...before.entries()].reverse()) {
      if (!lacks(after, pin)) continue;
      const [removed] = this.slots.splice(index, 1);
      painted = painted.filter(other => other !== removed);
    }
    for (const [index, pin] of after.entries()) {
      if (!lacks(before, pin)) continue;
      painted.push(pin);
      if (!this.isPaused) this.slots[index] = pin;
    }
  }

  componentWillUnmount() {
    this.lifecycle.remove();
  }

  render() {
    return <View {...this.props} />;
  }
}

/** As on a phone, a screen reader is given the title. */
function Marker({title, onPress}: {title?: string; onPress: () => void}) {
  return <Pressable role="button" aria-label={title} onPress={onPress} />;
}

export const maps = {__esModule: true, default: MapView, Marker};

function Contents({children}: {children: ReactNode}) {
  return <View>{children}</View>;
}

export const bottomSheet = {
  __esModule: true,
  default: Contents,
  BottomSheetScrollView: Contents,
};

type SwipeableProps = {
  ref: Ref<{close: () => void}>;
  children: ReactNode;
  onSwipeableOpenStartDrag: () => void;
  onSwipeableOpen: () => void;
  onSwipeableClose: () => void;
};

/** Jest has no gestures: a test fires `swipe` on the row. Only a row that slides back is told that it closed. */
export function Swipeable({ref, children, ...on}: SwipeableProps) {
  useImperativeHandle(ref, () => ({close: on.onSwipeableClose}));
  function onSwipe() {
    on.onSwipeableOpenStartDrag();
    on.onSwipeableOpen();
  }
  return <View {...{onSwipe}}>{children}</View>;
}

function Image(props: ViewProps) {
  return <View {...props} />;
}

export const image = {
  Image: Object.assign(Image, {
    clearMemoryCache: async () => true,
    clearDiskCache: async () => true,
  }),
};
