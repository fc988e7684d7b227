import { inspectMagicLinkEndpoint, parseSignInCode } from '@crochet/contracts';
import { type ReactElement, useEffect, useState } from 'react';

import { useApi } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { SignInLinkSheet } from './SignInLinkSheet';
import { LAST_LAUNCH_CODE_PREFIX } from './signInValues';

/** Enough to recognize a code, and too little to redeem it. */
const CODE_PREFIX_LENGTH = 8;

/** Handles a sign-in link that launches the app or arrives while it runs. */
export function SignInLinkHandler(): ReactElement | null {
  const api = useApi();
  const { links } = useServices();
  const { deviceValueStore } = useStores();
  const [code, setCode] = useState<string>();
  const [linkCount, setLinkCount] = useState(0);

  useEffect(
    () =>
      links.subscribe((url) => {
        setCode((current) => parseSignInCode(url) ?? current);
        setLinkCount((count) => count + 1);
      }),
    [links],
  );

  useEffect(() => {
    async function handleLaunchUrl(): Promise<void> {
      const launchCode = parseSignInCode((await links.getInitialUrl()) ?? '');
      if (launchCode === undefined) {
        return;
      }
      const prefix = launchCode.slice(0, CODE_PREFIX_LENGTH);
      if (prefix === deviceValueStore.getValue(LAST_LAUNCH_CODE_PREFIX)) {
        await api.request(inspectMagicLinkEndpoint, { body: { code: launchCode } });
      }
      deviceValueStore.setValue(LAST_LAUNCH_CODE_PREFIX, prefix);
      setCode(launchCode);
    }
    // A repeated launch URL that is no longer valid shows no error, since the user may not have tapped it again.
    handleLaunchUrl().catch(() => undefined);
  }, [api, links, deviceValueStore]);

  return code === undefined ? null : (
    <SignInLinkSheet key={code} code={code} sheetKey={linkCount} onClose={() => setCode(undefined)} />
  );
}
