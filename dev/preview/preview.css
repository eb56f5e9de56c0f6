/* A phone draws no focus ring and reserves no space for scrollbars. */
* {
  outline: none;
  scrollbar-width: none;
}
