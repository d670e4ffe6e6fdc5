/* Phones overlay their scrollbars. */
* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* expo-camera mirrors a webcam's preview, which makes a label hard to read. */
video {
  transform: none !important;
}
