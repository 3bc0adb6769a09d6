/* A phone keeps the layout of a covered screen. With display: none, it would measure 0 instead. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
