// Gestures need no root on the web, so their library loads only with a screen that uses it.
export { View as GestureRoot } from 'react-native';
