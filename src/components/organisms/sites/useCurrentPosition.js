import { useState } from 'react';
import { findLocationProblem } from '@calculations/trackingState';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useLocationPermission } from '@hooks/device/useLocationPermission';

/**
 * `requestPosition()` asks for the foreground permission if needed, then calls `onPosition({ lat, lng })` or sets `problem`
 * to 'servicesOff', 'denied', 'approximate' or 'unavailable'.
 */
export function useCurrentPosition(onPosition) {
  const { locationService } = useServices();
  const { requestForeground } = useLocationPermission();
  const [problem, setProblem] = useState(null);
  const { runAction: requestPosition, isRunning: isLocating } = useAction(readPosition);

  async function readPosition() {
    setProblem(null);
    const permission = await requestForeground();
    const position = await locationService.getCurrentPosition();
    if (position) onPosition(position);
    else setProblem(findLocationProblem(permission) ?? 'unavailable');
  }

  return { requestPosition, isLocating, problem };
}
