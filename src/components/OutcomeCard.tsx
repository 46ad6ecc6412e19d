// What the conversation produced, at the point in the thread where it did.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Outcome } from '../../domain/outcome';
import { useLocation } from '../hooks/useWorkplace';
import { summarise } from '../i18n/outcomeWording';
import { useLanguage } from '../i18n/useLanguage';
import type { Navigation } from '../navigation/routes';
import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { OUTCOME_ICONS } from './subjectIcons';

export function OutcomeCard({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation<Navigation>();
  const { id, conversationId, locationId, type, status } = outcome;
  const location = useLocation(locationId ?? '');
  return (
    <Card
      onPress={() => navigation.navigate('Outcome', { conversationId, outcomeId: id })}
      style={styles.card}
    >
      <Icon name={OUTCOME_ICONS[type]} size={24} />
      <View style={styles.words}>
        <View style={styles.headline}>
          <AppText variant="label" weight="semibold">
            {t(`outcome.type.${type}`)}
          </AppText>
          <Chip label={t(`outcome.status.${status}`)} />
        </View>
        <AppText variant="preview" tone="second" numberOfLines={2}>
          {summarise(outcome, location, language)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} tone="faint" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
