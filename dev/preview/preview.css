@font-face {
  font-family: NotoSans-Regular;
  src: url('../../src/assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-SemiBold;
  src: url('../../src/assets/fonts/NotoSans-SemiBold.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('../../src/assets/fonts/NotoSans-Bold.ttf');
}
@font-face {
  font-family: Oxanium-Bold;
  src: url('../../src/assets/fonts/Oxanium-Bold.ttf');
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
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
