@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito Sans';
  font-weight: 400;
  src: url('@expo-google-fonts/nunito-sans/400Regular/NunitoSans_400Regular.ttf');
}

@font-face {
  font-family: 'Nunito Sans';
  font-weight: 700;
  src: url('@expo-google-fonts/nunito-sans/700Bold/NunitoSans_700Bold.ttf');
}
