import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefreshControlProps } from 'react-native';

import { showToast } from '../stores/toastStore';
import { usePalette } from '../theme/usePalette';

/** The props of a `RefreshControl`. `refresh` resolves to whether the server answered. */
export function usePullToRefresh(refresh: () => Promise<boolean>): RefreshControlProps {
  const { t } = useTranslation();
  const palette = usePalette();
  // The mutation reports that it is pending a tick too late, when the spinner has sprung back.
  const [refreshing, setRefreshing] = useState(false);
  const { mutate } = useMutation({
    mutationFn: refresh,
    onSettled(wasAnswered) {
      setRefreshing(false);
      if (!wasAnswered) showToast(t('common.loadFailed'));
    },
  });

  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      mutate();
    },
    tintColor: palette.faint,
    colors: [palette.text],
    progressBackgroundColor: palette.raised,
  };
}
