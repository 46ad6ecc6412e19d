// Finds a customer's chat, open or closed, by name or phone number.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { useSearch } from '../hooks/useSearch';
import type { ScreenProps } from '../navigation/routes';
import { space } from '../theme/metrics';
import { SearchResults } from '../views/SearchResults';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useSearch(text);
  return (
    <Screen underHomeBar>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-back"
          size={24}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <SearchField text={text} onChange={setText} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <SearchResults search={search} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.xs,
    paddingEnd: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  results: { flex: 1 },
});
