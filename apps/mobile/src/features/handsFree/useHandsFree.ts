import { useActorRef, useSelector } from '@xstate/react';
import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { handsFreeMachine } from './handsFreeMachine';

interface HandsFreeOptions {
  /** The mode turns off when this becomes false. */
  isAllowed: boolean;
  announcement: string;
  /** Changes with every move, since two stitches in a row can have the same `announcement`. */
  moveKey: string | null;
  onNext: () => void;
  onNextRow: () => void;
  onBack: () => void;
}

interface HandsFree {
  isAvailable: boolean;
  isOn: boolean;
  toggle: () => void;
}

export function useHandsFree({
  isAllowed,
  announcement,
  moveKey,
  onNext,
  onNextRow,
  onBack,
}: HandsFreeOptions): HandsFree {
  const { clock, speechRecognizer, speechSynthesizer, toasts } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  const machine = handsFreeMachine.provide({
    actions: {
      advance: onNext,
      advanceRow: onNextRow,
      undo: onBack,
      reportDenial: () => {
        setIsAvailable(false);
        toasts.showError('Allow the microphone in Settings');
      },
      reportFailure: () => toasts.showError('Hands-free stopped'),
    },
  });
  const actor = useActorRef(machine, { clock, input: { speechRecognizer, speechSynthesizer } });
  const isOn = useSelector(actor, (snapshot) => snapshot.matches('on'));

  useEffect(() => actor.send({ type: 'ANNOUNCE', announcement }), [actor, announcement, moveKey]);

  // The user can change the permission in the system's settings while the app is in the background.
  useEffect(() => {
    if (isAllowed) {
      speechRecognizer.checkAvailability().then(setIsAvailable, () => setIsAvailable(false));
    } else {
      actor.send({ type: 'STOP' });
    }
  }, [actor, isAllowed, speechRecognizer]);

  return { isAvailable, isOn, toggle: () => actor.send({ type: isOn ? 'STOP' : 'START' }) };
}
