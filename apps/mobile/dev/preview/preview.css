@font-face {
  font-family: AtkinsonHyperlegibleNext-Regular;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Medium;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-Medium.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-SemiBold;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf');
}

@font-face {
  font-family: AtkinsonHyperlegibleNext-Bold;
  src: url('../../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

/* Paper draws its own focus outline around a text input. */
input:not([type='checkbox'], [type='date'], [type='time']),
textarea {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
