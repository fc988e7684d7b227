import { expect, it } from 'vitest';

import { findPermissionErrors } from './permissions';

it('reports a permission that no feature needs', () => {
  expect(findPermissionErrors(['SYSTEM_ALERT_WINDOW'], [])).toEqual([
    'SYSTEM_ALERT_WINDOW is declared, but no feature needs it',
  ]);
});

it('reports a missing permission of a bundled package', () => {
  expect(findPermissionErrors([], ['/node_modules/expo-haptics/src/Haptics.ts'])).toEqual([
    'expo-haptics needs VIBRATE, which app.config.ts does not declare',
  ]);
});
