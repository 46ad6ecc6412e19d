// The words of a message or a note. Holding them copies them.
import { setStringAsync } from 'expo-clipboard';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services';
import { showToast } from '../stores/toastStore';
import { space } from '../theme/metrics';
import { PersonText } from './PersonText';
import { Tappable } from './Tappable';

export function CopyableText(textProps: ComponentProps<typeof PersonText>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();

  async function copy(): Promise<void> {
    await setStringAsync(textProps.children);
    haptics.tick();
    showToast(t('thread.copied'));
  }

  return (
    <Tappable
      role={undefined}
      hitSlop={space.md}
      onLongPress={() => void copy()}
      accessibilityActions={[{ name: 'copy', label: t('thread.copy') }]}
      onAccessibilityAction={() => void copy()}
    >
      <PersonText {...textProps} />
    </Tappable>
  );
}
