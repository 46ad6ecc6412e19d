// Applies the burst rule to pushes that come while the app is open, and opens a tapped one's chat.
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { planPush, type PastPush } from '../../domain/burst';
import type { PushData } from '../../domain/push';
import { isAvailable } from '../../domain/user';
import { translator } from '../i18n/translator';
import type { Routes } from '../navigation/routes';
import { reportProblem } from '../reportProblem';
import { useServices } from '../services';
import type { Presentation } from '../services/push';
import { useMe } from './useWorkplace';

export function useIncomingPushes(navigator: NavigationContainerRef<Routes>): void {
  const { push, haptics } = useServices();
  const me = useMe();
  const history = useRef<PastPush[]>([]);

  const present = useEffectEvent((incoming: PushData): Presentation => {
    const now = new Date();
    if (incoming.userId !== me.id || !me.pushEnabled || !isAvailable(me, now)) return 'hidden';
    if (incoming.conversationId === openChatId(navigator)) return 'hidden';

    const plan = planPush(history.current, incoming.conversationId, me.burstMode, now);
    history.current = plan.history;
    if (plan.summaryCount === null) return plan.loudness === 'alert' ? 'alert' : 'listed';

    if (plan.loudness === 'tick') haptics.tick();
    push
      .showSummary(translator.t('push.summary', { count: plan.summaryCount }), incoming)
      .catch((error) => reportProblem('showing a summary', error));
    return 'hidden';
  });

  const open = useEffectEvent(({ userId, conversationId }: PushData) => {
    if (userId === me.id) navigator.navigate('Conversation', { conversationId }, { pop: true });
  });

  useEffect(() => push.onReceive((incoming) => present(incoming)), [push]);
  useEffect(() => push.onOpen((tapped) => open(tapped)), [push]);
}

function openChatId(navigator: NavigationContainerRef<Routes>): string | null {
  const route = navigator.getCurrentRoute();
  return route?.name === 'Conversation'
    ? (route.params as Routes['Conversation']).conversationId
    : null;
}
