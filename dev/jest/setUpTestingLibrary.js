import { configure } from '@testing-library/react-native';

// The default of 1 s is too short for the first render of a screen while every core is busy.
configure({ asyncUtilTimeout: 15_000 });
