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
