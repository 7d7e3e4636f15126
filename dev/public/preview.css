html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
  overflow: clip;
}

/* A phone draws no focus outline around a text field. */
input,
textarea {
  outline: none;
}

dialog.confirmation {
  width: 280px;
  padding: 20px 0 0;
  border: 0;
  border-radius: 16px;
  background: light-dark(#fff, #2c2c2e);
  font:
    14px/1.5 system-ui,
    sans-serif;
  text-align: center;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
  h2 {
    margin: 0 20px;
    font-size: 17px;
  }
  p {
    margin: 8px 20px 20px;
    white-space: pre-line;
  }
  button {
    width: 100%;
    min-height: 48px;
    border: 0;
    border-top: 1px solid light-dark(#e0e0e0, #444);
    outline: none;
    background: none;
    color: light-dark(#1565b0, #4dabf7);
    font:
      600 16px system-ui,
      sans-serif;
  }
  button:first-of-type {
    color: light-dark(#c4261d, #ff7a72);
  }
}
