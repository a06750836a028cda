import { runExpo } from './expo.mjs';

// Offline, Expo cannot vouch for the project, and Expo Go on an iPhone refuses it.
runExpo(['start', ...process.argv.slice(2)], { EXPO_OFFLINE: process.env.EXPO_OFFLINE });
