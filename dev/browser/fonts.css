/* Phones name each weight as a family of its own. */

@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('@expo-google-fonts/bricolage-grotesque/400Regular/BricolageGrotesque_400Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('@expo-google-fonts/bricolage-grotesque/500Medium/BricolageGrotesque_500Medium.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('@expo-google-fonts/bricolage-grotesque/600SemiBold/BricolageGrotesque_600SemiBold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf');
}
