@font-face {
    font-family: Inter-Medium;
    src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
    font-family: Inter-SemiBold;
    src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
    font-family: Inter-Bold;
    src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
    font-family: Inter-ExtraBold;
    src: url('../../src/assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
    font-family: FontAwesome5Free-Solid;
    font-weight: 900;
    src: url('@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Solid.ttf');
}
