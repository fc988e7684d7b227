import { expect, it, vi } from 'vitest';

import { MicrophonePermission } from './MicrophonePermission';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };

function createPermission(response) {
  const requestSystemPermission = vi.fn(async () => response);
  return {
    permission: new MicrophonePermission(async () => response, requestSystemPermission),
    requestSystemPermission,
  };
}

it('is not denied after a one-time grant has expired', async () => {
  expect(await createPermission(DENIED).permission.isDenied()).toBe(false);
});

it('is denied when the system would not ask again', async () => {
  expect(await createPermission({ ...DENIED, canAskAgain: false }).permission.isDenied()).toBe(true);
});

it('is denied after the user has denied a request', async () => {
  const { permission } = createPermission(DENIED);

  await permission.requestPermission();

  expect(await permission.isDenied()).toBe(true);
});

it('sends no request when it is granted', async () => {
  const { permission, requestSystemPermission } = createPermission(GRANTED);

  await permission.requestPermission();

  expect(requestSystemPermission).not.toHaveBeenCalled();
});
