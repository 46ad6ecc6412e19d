// What the agent said: its name on a line, then the text and the choices that it offered.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../domain/message';
import { useAgentName } from '../hooks/useAuthorNames';
import { useFormat } from '../i18n/format';
import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { CopyableText } from './CopyableText';
import { DeliveryFailure } from './DeliveryFailure';
import { DeliveryTicks } from './DeliveryTicks';
import { Icon } from './Icon';
import { PersonText } from './PersonText';
import { Reaction } from './Reaction';

export function AgentMessage({ message }: { message: Message }): ReactElement {
  const format = useFormat();
  const agentName = useAgentName();
  const { id, body, language, sentAt, choices, deliveryState, reaction } = message;
  return (
    <View style={styles.message}>
      <View style={styles.marker}>
        <Icon name="sparkles" size={15} tone="accent" />
        <PersonText variant="label" weight="medium" numberOfLines={1} style={styles.name}>
          {agentName}
        </PersonText>
        <AppText variant="caption" tone="faint">
          {format.clock(sentAt)}
        </AppText>
        {deliveryState === 'pending' && <DeliveryTicks progress="pending" />}
        <Reaction emoji={reaction} />
      </View>
      {body !== null && <CopyableText language={language}>{body}</CopyableText>}
      {choices.length > 0 && (
        <View style={styles.choices}>
          {choices.map((choice) => (
            <Chip key={choice.id} label={choice.title} />
          ))}
        </View>
      )}
      {deliveryState === 'failed' && <DeliveryFailure key={id} message={message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: 2 },
  marker: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  choices: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: space.xs,
  },
});
