/* Phones draw no focus ring around a text field, and no scroll bar gutter. */
input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* react-native-web colors the thumb of an active switch teal. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #ffffff !important;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
