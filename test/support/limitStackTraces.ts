// React's development build captures a stack for each element. Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 12;
