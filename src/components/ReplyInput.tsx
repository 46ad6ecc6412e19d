// The pill that a reply is typed in. It alone is drawn again on a keystroke.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { bodySchema } from '../../domain/message';
import { useDraftEditor, useDraftField, useReplyLanguage } from '../hooks/useDraft';
import { useLengthProblem } from '../hooks/useLengthProblem';
import { useOutreach } from '../hooks/useOutreach';
import { useQueue } from '../hooks/useQueue';
import { useLanguage } from '../i18n/useLanguage';
import { radius, space, TOUCH_TARGET } from '../theme/metrics';
import { inputStyle, textStyle } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';

interface Props {
  conversation: Conversation;
  seenArrivals: number;
  /** Shown in the empty pill when no reply can be typed. A draft stays, and waits. */
  whyLocked: string | null;
  onMenu: () => void;
}

export function ReplyInput({ conversation, seenArrivals, whyLocked, onMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const appLanguage = useLanguage();
  const text = useDraftField(conversation.id, 'reply');
  const language = useReplyLanguage(conversation);
  const editor = useDraftEditor(conversation.id);
  const lengthProblem = useLengthProblem(text);
  const queue = useQueue(conversation.id, seenArrivals);
  const outreach = useOutreach(conversation.id);
  const isLocked = whyLocked !== null;
  const shownLanguage = isLocked && !text ? appLanguage : language;

  async function submitReply(): Promise<void> {
    const body = text.trim();
    const isTaken =
      conversation.state === 'closed'
        ? await outreach.send({ action: 'reachOut', body, language })
        : await queue({ kind: 'reply', body }, language);
    if (isTaken) editor.clearSent(text);
  }

  return (
    <>
      <View
        style={[styles.pill, { borderColor: lengthProblem ? palette.danger : palette.outline }]}
      >
        <TextInput
          multiline
          aria-label={t('composer.reply')}
          aria-disabled={isLocked}
          editable={!isLocked}
          value={text}
          onChangeText={(reply) => editor.change({ reply, language })}
          placeholder={whyLocked ?? t('composer.placeholder', { lng: language })}
          placeholderTextColor={palette.faint}
          cursorColor={palette.text}
          style={[
            styles.input,
            textStyle('body', shownLanguage),
            inputStyle(shownLanguage),
            { color: isLocked ? palette.faint : palette.text },
          ]}
        />
        <IconButton
          icon="add"
          size={24}
          tone="second"
          label={t('composer.menu.open')}
          onPress={onMenu}
        />
        {!isLocked && (
          <Tappable
            aria-label={t('composer.send')}
            disabled={!bodySchema.safeParse(text).success || outreach.isPending}
            onPress={() => void submitReply()}
            style={styles.sendTarget}
          >
            <View style={[styles.send, { backgroundColor: palette.inverse }]}>
              {outreach.isPending ? (
                <ActivityIndicator color={palette.onInverse} />
              ) : (
                <Icon name="arrow-up" size={20} tone="onInverse" />
              )}
            </View>
          </Tappable>
        )}
      </View>
      {lengthProblem && (
        <AppText role="alert" variant="preview" tone="danger" style={styles.problem}>
          {lengthProblem}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingStart: space.lg,
    borderRadius: 24,
    borderWidth: 2,
  },
  input: {
    flex: 1,
    alignSelf: 'center',
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingHorizontal: 0,
    paddingTop: 9,
    paddingBottom: 9,
  },
  sendTarget: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 6 },
  send: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  problem: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
