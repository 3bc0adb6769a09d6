/* A phone keeps the layout of a covered screen. With display: none, it would measure 0 instead. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Nothing throttles a map that is never composited, so its frames would back up in the GPU process. */
[aria-hidden='true'][style*='display: none'] .maplibregl-map {
  display: none;
}
