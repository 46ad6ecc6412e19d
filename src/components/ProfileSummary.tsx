// Who is signed in, and where they work.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Location } from '../../domain/company';
import type { User } from '../../domain/user';
import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Chip } from './Chip';
import { PersonText } from './PersonText';

interface Props {
  user: User;
  location: Location | undefined;
}

export function ProfileSummary({ user, location }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.profile}>
      <Avatar name={user.displayName} size={56} />
      <View style={styles.words}>
        <PersonText variant="rowTitle" weight="semibold" align="start">
          {user.displayName}
        </PersonText>
        <AppText variant="preview" tone="second" language="en">
          {user.email}
        </AppText>
        <View style={styles.chips}>
          <Chip label={t(`settings.role.${user.role}`)} />
          {location && <Chip label={location.name} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.sm },
});
