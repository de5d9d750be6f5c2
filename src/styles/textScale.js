import { Dimensions } from 'react-native';

/** A font size. A phone scales it with the user's text size by itself. */
export const fontSize = (points) => points;

/** The width of something that holds text, and so must grow with it. */
export const textWidth = (points) => points * Dimensions.get('window').fontScale;
