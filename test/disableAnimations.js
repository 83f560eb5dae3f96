import { Platform } from 'react-native';

// React Native's Animated then jumps to its end values, instead of updating state outside `act`.
Platform.constants.isDisableAnimations = true;
