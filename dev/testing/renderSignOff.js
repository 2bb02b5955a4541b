import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildTicket } from './recordFactories';
import { renderApp } from './renderApp';
import { findButton, pressButtonAndSync } from './screenSteps';

export const SIGNABLE_TICKET = buildTicket({ status: 'in_progress' });

/** Opens the technician's review of SIGNABLE_TICKET. `ticket` replaces its fields; other options go to `renderApp`. */
export function renderSignOff({ ticket, records, ...options } = {}) {
  return renderApp({
    records: { tickets: [{ ...SIGNABLE_TICKET, ...ticket }], ...records },
    route: 'SignOff',
    params: { ticketId: SIGNABLE_TICKET.id },
    ...options,
  });
}

/** Goes from the review, through the reading step, to the signing step. */
export async function openSigningStep(app) {
  await pressButtonAndSync(app, 'Hand to customer');
  await pressButtonAndSync(app, 'Continue to sign');
  await findButton('Accept');
}

/** Draws one stroke of `pointCount` points on the signature pad. */
export function drawStroke(pointCount) {
  const events = Array.from({ length: pointCount }, (_, index) => ({ state: State.ACTIVE, x: 10 + index * 5, y: 50 }));
  const [firstEvent] = events;
  // The first ACTIVE event starts the gesture and is not an update.
  return act(async () => {
    fireGestureHandler(getByGestureTestId('signature-gesture'), [{ ...firstEvent, state: State.BEGAN }, ...events]);
  });
}
