import { PhotoScreen } from './PhotoScreen';

// A swipe turns the page here, so it must not also leave the screen.
export const mediaRoutes = {
  Photo: { screen: PhotoScreen, options: { animation: 'fade', gestureEnabled: false } },
} as const;
