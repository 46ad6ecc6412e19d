// A lead, a service booking or a valuation request in full. Nothing here can be changed.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Outcome } from '../../domain/outcome';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Chip } from '../components/Chip';
import { PersonText } from '../components/PersonText';
import { PhotoTiles } from '../components/PhotoTiles';
import { useLocation } from '../hooks/useWorkplace';
import { useFormat } from '../i18n/format';
import { FIELDS_IN_ORDER, wordFields } from '../i18n/outcomeWording';
import { useLanguage } from '../i18n/useLanguage';
import { space } from '../theme/metrics';

export function OutcomeView({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const location = useLocation(outcome.locationId ?? '');
  const words = wordFields(outcome, location, useLanguage());
  const photos = outcome.type === 'valuation' ? outcome.fields.photos : [];
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <View style={styles.head}>
        <AppText role="heading" variant="title">
          {t(`outcome.type.${outcome.type}`)}
        </AppText>
        <View style={styles.status}>
          <Chip label={t(`outcome.status.${outcome.status}`)} />
          <AppText variant="preview" tone="second">
            {t('outcome.recordedAt', { time: format.dayAndClock(outcome.createdAt) })}
          </AppText>
        </View>
      </View>
      <Card style={styles.facts}>
        {FIELDS_IN_ORDER[outcome.type].map((field) => (
          <Fact
            key={field}
            label={t(`outcome.field.${field}`)}
            value={words[field] ?? t('outcome.notGiven')}
          />
        ))}
        {location && <Fact label={t('outcome.location')} value={location.name} />}
      </Card>
      {photos.length > 0 && (
        <View style={styles.head}>
          <AppText variant="label" weight="semibold">
            {t('outcome.field.photos')}
          </AppText>
          <PhotoTiles paths={photos} />
        </View>
      )}
    </ScrollView>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible>
      <AppText variant="preview" tone="second">
        {label}
      </AppText>
      <PersonText selectable variant="rowTitle" align="start">
        {value}
      </PersonText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, padding: space.lg },
  head: { gap: space.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  facts: { gap: space.lg },
});
