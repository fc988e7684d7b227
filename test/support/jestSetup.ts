import { cleanupAsync } from '@testing-library/react-native/pure';

// React's development build captures a stack for each element. Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 12;

// Testing Library's own hook first yields to the event loop, where the App's timers and requests would update it.
afterEach(cleanupAsync);
