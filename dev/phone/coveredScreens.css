/* A phone keeps the layout of a covered screen. With display: none, it would measure 0 instead. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A covered map is not laid out, so `BrowserMapView` does not draw it. */
[aria-hidden='true'][style*='display: none'] .maplibregl-map {
  display: none;
}
