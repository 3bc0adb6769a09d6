import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SOS_HOLD_GESTURE_ID } from '@/components/sos/useSosHold';

import { runAndFlush } from './startApp';

/** Emits what the native recognizer does. `fireGestureHandler` would always activate the gesture. */
export function fireHoldStates(...states: State[]) {
  const { handlerTag } = getByGestureTestId(SOS_HOLD_GESTURE_ID);
  return runAndFlush(() =>
    states.forEach((state, index) => {
      const oldState = states[index - 1] ?? State.UNDETERMINED;
      const event = { handlerTag, state, oldState, absoluteX: 300, absoluteY: 700 };
      DeviceEventEmitter.emit('onGestureHandlerStateChange', event);
    }),
  );
}
