import { useEffect, useState } from 'react';

import type { Coordinates } from '@/adapters/types';
import { unwrapLongitude } from '@/utils/mercator';

import type { MarkerPlacement } from './pinLayout';

type Transition = {
  targets: MarkerPlacement[];
  /** The starting positions of the markers that move, by id. */
  origins: Map<string, Coordinates>;
  /** From 0 to 1. */
  progress: number;
};

function interpolatePlacements({ targets, origins, progress }: Transition): MarkerPlacement[] {
  const remainingFraction = (1 - progress) ** 3;
  return targets.map((target) => {
    const origin = origins.get(target.id);
    if (!origin) return target;
    const { lat, lng } = target.position;
    const position = {
      lat: lat + (origin.lat - lat) * remainingFraction,
      lng: unwrapLongitude(lng + (unwrapLongitude(origin.lng, lng) - lng) * remainingFraction, 0),
    };
    return { ...target, position };
  });
}

function findOrigins(drawn: MarkerPlacement[], targets: MarkerPlacement[]): Transition['origins'] {
  const targetsById = new Map(targets.map(({ id, position }) => [id, position]));
  const movingPlacements = drawn.filter(({ id, position }) => {
    const target = targetsById.get(id);
    return target && (target.lat !== position.lat || target.lng !== position.lng);
  });
  return new Map(movingPlacements.map(({ id, position }) => [id, position]));
}

/** Returns `targets` with each moved marker on its way from where it was drawn. Memoize `targets`. */
export function useEasedPlacements(
  targets: MarkerPlacement[],
  durationMs: number,
): MarkerPlacement[] {
  const [transition, setTransition] = useState<Transition>({
    targets,
    origins: new Map(),
    progress: 1,
  });
  const drawnPlacements = interpolatePlacements(transition);
  if (transition.targets !== targets) {
    const origins = durationMs > 0 ? findOrigins(drawnPlacements, targets) : new Map();
    setTransition({ targets, origins, progress: 0 });
  }

  const { origins } = transition;
  useEffect(() => {
    if (origins.size === 0) return;
    let startMs: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(timeMs) {
      startMs ??= timeMs;
      const progress = Math.min(1, (timeMs - startMs) / durationMs);
      setTransition((current) =>
        current.origins === origins ? { ...current, progress } : current,
      );
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [origins, durationMs]);

  return drawnPlacements;
}
