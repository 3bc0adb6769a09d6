import { offsetPosition } from '@/dev/demo/places';
import { phoneStore } from './phoneStore';

const STEP_INTERVAL_MS = 1000;
const BLOCK_LENGTH_M = 100;

/** While `speedMps` is positive, moves the phone one block east and one block north in turn. */
export function startMovement(): void {
  let travelledM = 0;
  setInterval(() => {
    const { speedMps, position } = phoneStore.getState();
    if (speedMps === 0) return;
    const stepM = (speedMps * STEP_INTERVAL_MS) / 1000;
    const isHeadingEast = Math.floor(travelledM / BLOCK_LENGTH_M) % 2 === 0;
    travelledM += stepM;
    phoneStore.setState({
      position: isHeadingEast
        ? offsetPosition(position, 0, stepM)
        : offsetPosition(position, stepM, 0),
    });
  }, STEP_INTERVAL_MS);
}
