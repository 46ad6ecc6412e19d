// Asks before something that is hard to undo.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        kind={destructive ? 'danger' : 'main'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button kind="plain" label={cancelLabel ?? t('common.cancel')} onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={buttons}>
      <AppText tone="second" style={styles.message}>
        {message}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: space.lg },
});
