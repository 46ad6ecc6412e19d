// What the three outcome forms share: room for the keyboard, Save, and the way out.
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { Location } from '../../domain/company';
import type { Conversation } from '../../domain/conversation';
import type { Recording } from '../hooks/useRecordOutcome';
import { space } from '../theme/metrics';
import { Button } from './Button';
import { LeaveGuard } from './LeaveGuard';
import { ProblemNote } from './ProblemNote';

export interface OutcomeFormProps {
  conversation: Conversation;
  location: Location;
  recording: Recording;
}

interface Props {
  recording: Recording;
  isDirty: boolean;
  onSubmit: () => Promise<unknown>;
  /** A way out of a refusal, shown under it. */
  remedy?: ReactNode;
  children: ReactNode;
}

export function OutcomeFormFrame({
  recording,
  isDirty,
  onSubmit,
  remedy,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSaving, isSaved, problem } = recording;
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function submit(): void {
    Keyboard.dismiss();
    void onSubmit();
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <View style={styles.footer}>
        {problem !== null && <ProblemNote message={problem} />}
        {remedy}
        <Button label={t('outcome.form.save')} busy={isSaving} onPress={submit} />
      </View>
      <LeaveGuard hasUnsaved={isDirty && !isSaved} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, padding: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
