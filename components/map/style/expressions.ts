import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export function matchKind(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

/** Matches a label of one of `kinds`, from the zoom that its tile recommends. */
export function matchLabelKind(...kinds: string[]): ExpressionSpecification {
  return ['all', matchKind(...kinds), ['>=', ['zoom'], ['coalesce', ['get', 'min_zoom'], 0]]];
}

/** `stops` alternates zooms and the values at those zooms. */
export function interpolateByZoom(
  ...stops: (number | ExpressionSpecification)[]
): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}

export function createTextPaint(color: string, haloColor: string) {
  return { 'text-color': color, 'text-halo-color': haloColor, 'text-halo-width': 1.2 };
}
