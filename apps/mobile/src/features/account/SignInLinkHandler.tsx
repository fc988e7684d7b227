import { parseSignInCode } from '@crochet/contracts';
import { type ReactElement, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { SignInLinkSheet } from './SignInLinkSheet';
import { LAST_LAUNCH_CODE_PREFIX } from './signInValues';

/** Enough to recognise a code, and too little to redeem it. */
const CODE_PREFIX_LENGTH = 8;

/** Handles a sign-in link that launches the app or arrives while it runs. */
export function SignInLinkHandler(): ReactElement | null {
  const { links } = useServices();
  const { deviceValueStore } = useStores();
  const [code, setCode] = useState<string>();

  useEffect(() => links.subscribe((url) => setCode((current) => parseSignInCode(url) ?? current)), [links]);

  useEffect(() => {
    void links.getInitialUrl().then((url) => {
      const launchCode = parseSignInCode(url ?? '');
      const prefix = launchCode?.slice(0, CODE_PREFIX_LENGTH);
      if (prefix !== undefined && prefix !== deviceValueStore.getValue(LAST_LAUNCH_CODE_PREFIX)) {
        deviceValueStore.setValue(LAST_LAUNCH_CODE_PREFIX, prefix);
        setCode(launchCode);
      }
    });
  }, [links, deviceValueStore]);

  return code === undefined ? null : <SignInLinkSheet key={code} code={code} onClose={() => setCode(undefined)} />;
}
