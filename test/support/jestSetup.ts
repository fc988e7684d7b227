import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// With a cold cache, the wait for a screen includes the transform of its modules.
configure({ asyncUtilTimeout: 60_000 });

// React's development build captures a stack for each element. Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 12;

// The preset's `jest.fn(Date.now)` records each call, and React makes several for each component that it renders.
performance.now = Date.now;

// Testing Library's own hook first yields to the event loop, where the App's timers and requests would update it.
afterEach(cleanupAsync);
