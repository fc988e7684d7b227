import { formatCount } from '@crochet/pattern';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';

import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useStoredValue } from '../../hooks/useStoredValue';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { IS_PAUSE_NOTICE_VISIBLE } from './projectLimit';

/** Tells the user that the limit has paused projects, until they dismiss it. */
export function PausedProjectsNotice(): ReactElement | null {
  const { freeLimits } = useRemoteConfig();
  const [isVisible, setIsVisible] = useStoredValue(IS_PAUSE_NOTICE_VISIBLE);
  return isVisible ? (
    <Notice
      tone="primary"
      icon={Pause}
      title="Nothing is lost"
      message={`The free plan keeps ${formatCount(freeLimits.activeProjects, 'project')} active, so we paused the rest. Resume any of them to swap it in.`}
    >
      <Button label="Got it" variant="text" onPress={() => setIsVisible(false)} />
    </Notice>
  ) : null;
}
