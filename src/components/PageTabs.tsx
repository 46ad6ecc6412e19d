// Shows which page of Home is open, and how many chats need a person.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChatCount } from '../hooks/useChatCount';
import { radius, space, TOUCH_TARGET } from '../theme/metrics';
import { fills } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface TabProps {
  title: string;
  selected: boolean;
  onPress: () => void;
  badge?: ReactNode;
}

const MOST_IN_BADGE = 9;

export function PageTabs({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View role="tablist" style={[styles.tabs, { borderColor: palette.border }]}>
      {children}
    </View>
  );
}

export function PageTab({ title, selected, onPress, badge }: TabProps): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, { borderColor: selected ? palette.text : 'transparent' }]}
    >
      <AppText variant="label" weight="medium" tone={selected ? 'text' : 'faint'}>
        {title}
      </AppText>
      {badge}
    </Tappable>
  );
}

export function NeedsPersonBadge({
  locationId,
}: {
  locationId: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const total = useChatCount('needsPerson', locationId, MOST_IN_BADGE);
  if (total === undefined || total === '0') return null;
  return (
    <View style={styles.badge}>
      <AppText
        aria-label={t('inbox.badge', { total })}
        variant="caption"
        weight="semibold"
        tone="onFill"
        align="center"
        language="en"
      >
        {total}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: space.lg, borderBottomWidth: 1 },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 2,
  },
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: fills.orange,
  },
});
