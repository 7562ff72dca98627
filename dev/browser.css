/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
