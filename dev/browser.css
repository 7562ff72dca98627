/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone draws no outline around a focused field, and selects no text during a drag. */
input[dir],
textarea {
  outline: none;
}

div:has(> [role='slider']) {
  user-select: none;
}

/* react-native-web applies `thumbColor` only while a switch is off. */
div:has(+ [role='switch']) {
  background-color: #fff !important;
}

/* In a wide window the app keeps a phone's width. The transform contains its sheets too. */
@media (min-width: 600px) {
  html {
    background: #cfd4da;
    overflow: hidden;
  }

  body {
    width: 430px;
    margin: 0 auto;
    transform: translateZ(0);
    box-shadow: 0 0 32px rgb(14 37 56 / 25%);
  }
}
