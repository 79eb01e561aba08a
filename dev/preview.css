/*
 * On a phone, a covered screen keeps its layout. In a browser the navigator sets `display: none`,
 * so FlashList would measure each row as zero high and mount all of them.
 */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
