import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';

import {layout} from '../../components/layout';

/** Fills its parent down to the keyboard. Neither phone shrinks an edge-to-edge window by itself. */
export function AboveKeyboard({children}: {children: ReactNode}): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={layout.fill}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
