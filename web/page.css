@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf') format('truetype');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
}

/* Screens scroll themselves, as on a phone. */
body {
  margin: 0;
  overflow: hidden;
  background: #0e1116;
  color: #f4f1ea;
}

#root {
  display: flex;
  flex-direction: column;
}
