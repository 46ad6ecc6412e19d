// The two steps of signing in: ask for a code, then enter it.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeRefusal, RequestCodeResult } from '../../domain/signIn';
import { requestCode, verifyCode } from '../api/signIn';
import { useLanguage } from '../i18n/useLanguage';
import { reportProblem } from '../reportProblem';
import { useServices } from '../services';
import { showToast } from '../stores/toastStore';
import { useSessionStore } from './useSession';

export type SignInProblem =
  Exclude<RequestCodeResult['status'], 'sent'> | CodeRefusal | 'unreachable';

export interface SignIn {
  step: 'email' | 'code';
  /** The address that the last code went to. */
  email: string;
  /** Rises with each code that is sent. */
  codesSent: number;
  problem: SignInProblem | null;
  isSending: boolean;
  isChecking: boolean;
  sendCode: (email: string) => void;
  checkCode: (code: string) => void;
  changeEmail: () => void;
}

export function useSignIn(): SignIn {
  const { t } = useTranslation();
  const { backend } = useServices();
  const language = useLanguage();
  const startSession = useSessionStore((state) => state.signIn);
  const [email, setEmail] = useState('');
  const [codesSent, setCodesSent] = useState(0);
  const [problem, setProblem] = useState<SignInProblem | null>(null);

  const reporting = {
    onMutate: () => setProblem(null),
    onError(error: Error): void {
      reportProblem('signing in', error);
      setProblem('unreachable');
    },
  };

  const sending = useMutation({
    ...reporting,
    async mutationFn(address: string) {
      const { status } = await requestCode(backend, address, language);
      if (status !== 'sent') return setProblem(status);
      if (codesSent > 0) showToast(t('signIn.resent'));
      setEmail(address);
      setCodesSent(codesSent + 1);
    },
  });

  const checking = useMutation({
    ...reporting,
    async mutationFn(code: string) {
      const result = await verifyCode(backend, email, code);
      if (result.status === 'verified') await startSession(result.token);
      else setProblem(result.status);
    },
  });

  return {
    step: codesSent === 0 ? 'email' : 'code',
    email,
    codesSent,
    problem,
    isSending: sending.isPending,
    isChecking: checking.isPending,
    sendCode: sending.mutate,
    checkCode: checking.mutate,
    changeEmail() {
      setCodesSent(0);
      setProblem(null);
    },
  };
}
