import { runExpo } from './expo.mjs';

// Writes .expo/types, so that a link to no route fails the type check.
runExpo(['customize', 'tsconfig.json']);
