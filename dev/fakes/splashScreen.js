export function createFakeSplashScreen() {
  const splashScreen = {
    hideSplashScreen: async () => void (splashScreen.isVisible = false),

    isVisible: true,
  };
  return splashScreen;
}
