/* A field's frame shows the focus, as on a phone, so the browser's own outline is removed. */
input:not(.panel *),
textarea {
  outline: none;
}
