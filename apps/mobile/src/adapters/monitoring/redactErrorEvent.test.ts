import { expect, it } from 'vitest';

import { redactErrorEvent } from './redactErrorEvent';

const USER_CONTENT = 'Rnd 3: a note for ada@example.com';
const bytecodeFrame = { function: 'parseRow', lineno: 1, colno: 1200 };
const messageLineFrame = { function: USER_CONTENT, filename: USER_CONTENT };
const stacktrace = { frames: [bytecodeFrame, messageLineFrame] };
const event = {
  message: USER_CONTENT,
  breadcrumbs: [{ message: USER_CONTENT }],
  contexts: { device: { name: USER_CONTENT } },
  extra: { __serialized__: USER_CONTENT },
  user: { email: USER_CONTENT },
  exception: {
    values: [{ type: 'RangeError', value: USER_CONTENT, stacktrace, mechanism: { data: { input: USER_CONTENT } } }],
  },
};

it("removes every field that can hold the user's content", () => {
  expect(JSON.stringify(redactErrorEvent(event))).not.toContain(USER_CONTENT);
});

it("keeps the error's type and stack trace", () => {
  expect(redactErrorEvent(event).exception.values).toMatchObject([
    { type: 'RangeError', stacktrace: { frames: [bytecodeFrame] } },
  ]);
});
