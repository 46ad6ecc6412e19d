// Writing a private note. It has a sheet of its own, so that it is never typed where a reply is.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../domain/conversation';
import { detectLanguage } from '../../domain/language';
import { bodySchema } from '../../domain/message';
import { useDraftEditor, useDraftField } from '../hooks/useDraft';
import { useLengthProblem } from '../hooks/useLengthProblem';
import { useQueue } from '../hooks/useQueue';
import { useLanguage } from '../i18n/useLanguage';
import { space } from '../theme/metrics';
import { textStyle } from '../theme/textStyles';
import { usePalette } from '../theme/usePalette';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  conversation: Conversation;
  onClose: () => void;
}

export function NoteSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t('composer.menu.note')} onClose={props.onClose}>
      <NoteForm {...props} />
    </Sheet>
  );
}

function NoteForm({ conversation, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const appLanguage = useLanguage();
  const body = useDraftField(conversation.id, 'note');
  const editor = useDraftEditor(conversation.id);
  const lengthProblem = useLengthProblem(body);
  const queue = useQueue(conversation.id);
  const language = detectLanguage(body) ?? appLanguage;

  async function save(): Promise<void> {
    if (!(await queue({ kind: 'note', body }, language))) return;
    editor.change({ note: '' });
    onClose();
  }

  return (
    <View style={styles.form}>
      <TextField
        multiline
        autoFocus
        label={t('composer.note.label')}
        language={language}
        value={body}
        onChangeText={(note) => editor.change({ note })}
        error={lengthProblem}
        style={[
          styles.field,
          textStyle('body', language),
          { borderColor: palette.calm, backgroundColor: palette.card },
        ]}
      />
      <Button
        icon="lock-closed-outline"
        label={t('composer.note.save')}
        disabled={!bodySchema.safeParse(body).success}
        onPress={() => void save()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, paddingTop: space.lg },
  field: {
    minHeight: 88,
    maxHeight: 120,
    paddingTop: space.md,
    borderStyle: 'dashed',
    verticalAlign: 'top',
  },
});
