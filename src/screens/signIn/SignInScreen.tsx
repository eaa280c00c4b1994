import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import { useSessionManager } from '@/security/useSession';

import { AccessCodeStep } from './AccessCodeStep';
import { PasswordStep, type RenderFooter } from './PasswordStep';
import { ResetRequestStep } from './ResetRequestStep';
import type { StepName, StepProps } from './signInSchema';

export interface SignInOptions {
  /** Fills the address field on first launch. */
  defaultServerUrl?: string;
  /** Adds content below the form, which can submit it with an email and password. */
  renderFooter?: RenderFooter;
}

export function SignInScreen({ defaultServerUrl = '', renderFooter }: SignInOptions): ReactElement {
  const knownServerUrl = useStore(useSessionManager().store, (state) => state.serverUrl);
  const [stepName, setStepName] = useState<StepName>('password');
  const [identity, setIdentity] = useState({
    serverUrl: knownServerUrl ?? defaultServerUrl,
    email: '',
  });
  const stepProps: StepProps = {
    identity,
    onOpenStep(name, { serverUrl, email }) {
      setIdentity({ serverUrl, email });
      setStepName(name);
    },
  };

  useEffect(() => {
    if (stepName === 'password') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepName('password');
      return true;
    });
    return () => subscription.remove();
  }, [stepName]);

  if (stepName === 'password') return <PasswordStep {...stepProps} renderFooter={renderFooter} />;
  if (stepName === 'resetRequest') return <ResetRequestStep {...stepProps} />;
  return <AccessCodeStep {...stepProps} isMailed={stepName === 'mailedCode'} />;
}
