html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input:not([type='checkbox']),
textarea {
  outline: none;
}

img {
  -webkit-user-drag: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout and scroll position on a phone. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
