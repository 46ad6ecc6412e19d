import { useState } from 'react';

import type { CodeRefusal, RequestCodeResult, VerifyCodeResult } from '../../../domain/signIn';
import { requestCode, signInWithCode } from '../api/signIn';
import { useLanguage } from '../i18n/language';
import { useConnection } from './useConnection';

type SignInProblem = CodeRefusal | 'unknown_email' | 'too_many_requests' | 'unreachable';

interface SignIn {
  /** The address that a code has gone to, and whether it was the second time. */
  sent: { email: string; isRepeat: boolean } | null;
  problem: SignInProblem | null;
  sendCode: (email: string) => Promise<void>;
  enterCode: (email: string, code: string) => Promise<unknown>;
  startOver: () => void;
}

export function useSignIn(): SignIn {
  const connection = useConnection();
  const language = useLanguage();
  const [sent, setSent] = useState<SignIn['sent']>(null);
  const [problem, setProblem] = useState<SignInProblem | null>(null);

  async function succeeds(step: Promise<RequestCodeResult | VerifyCodeResult>): Promise<boolean> {
    setProblem(null);
    const { status } = await step.catch(() => ({ status: 'unreachable' as const }));
    if (status === 'sent' || status === 'verified') return true;
    setProblem(status);
    return false;
  }

  return {
    sent,
    problem,
    async sendCode(email) {
      const wasSent = await succeeds(requestCode(connection, email, language));
      if (wasSent) setSent({ email, isRepeat: sent !== null });
    },
    enterCode: (email, code) => succeeds(signInWithCode(connection, email, code)),
    startOver() {
      setSent(null);
      setProblem(null);
    },
  };
}
