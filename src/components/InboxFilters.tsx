// The inbox's filters. They wrap, as a row that scrolled sideways would fight the swipe to Today.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isWait, type InboxChoices } from '../hooks/useInboxFilter';
import { useCompany } from '../hooks/useWorkplace';
import { space, TOUCH_TARGET } from '../theme/metrics';
import { FilterSheet } from './FilterSheet';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PersonText } from './PersonText';
import { Pill } from './Pill';
import { Tappable } from './Tappable';

interface Props {
  choices: InboxChoices;
  onSearch: () => void;
}

const SCOPES = ['mine', 'unassigned', 'all'] as const;

export function InboxFilters({ choices, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const { filter, chooseScope } = choices;
  return (
    <View style={styles.bar}>
      <View style={styles.filters}>
        {SCOPES.map((scope) => (
          <Pill
            key={scope}
            label={t(`inbox.scope.${scope}`)}
            selected={scope === filter.scope}
            onPress={() => chooseScope(scope)}
          />
        ))}
        {isWait(filter.scope) ? (
          <Pill
            selected
            label={t(`inbox.scope.${filter.scope}`)}
            trailingIcon="close"
            onPress={() => chooseScope('all')}
          />
        ) : (
          <LabelFilter {...choices} />
        )}
        <LocationFilter {...choices} />
      </View>
      <IconButton icon="search-outline" label={t('search.title')} onPress={onSearch} />
    </View>
  );
}

function LabelFilter({ filter, chooseLabel }: InboxChoices): ReactElement | null {
  const { t } = useTranslation();
  const { labels } = useCompany();
  const [isChoosing, setChoosing] = useState(false);
  if (labels.length === 0) return null;

  const chosen = labels.find(({ id }) => id === filter.labelId);
  return (
    <>
      <Pill
        label={chosen?.name ?? t('inbox.label')}
        selected={chosen !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setChoosing(true)}
        style={styles.withinBar}
      />
      <FilterSheet
        visible={isChoosing}
        title={t('inbox.label')}
        anyName={t('inbox.anyLabel')}
        options={labels}
        chosenId={filter.labelId}
        onChoose={chooseLabel}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

function LocationFilter({ filter, chooseLocation }: InboxChoices): ReactElement | null {
  const { t } = useTranslation();
  const { locations } = useCompany();
  const [isChoosing, setChoosing] = useState(false);
  if (locations.length < 2) return null;

  const place = (
    <>
      <Icon name="location-outline" size={15} tone="second" />
      <PersonText variant="preview" tone="second" numberOfLines={1} style={styles.placeName}>
        {locations.find(({ id }) => id === filter.locationId)?.name ?? t('inbox.allLocations')}
      </PersonText>
    </>
  );
  const isSetByScope = filter.scope === 'mine' || isWait(filter.scope);
  if (isSetByScope) return <View style={[styles.place, styles.withinBar]}>{place}</View>;

  return (
    <>
      <Tappable onPress={() => setChoosing(true)} style={[styles.place, styles.withinBar]}>
        {place}
        <Icon name="chevron-down" size={14} tone="second" />
      </Tappable>
      <FilterSheet
        visible={isChoosing}
        title={t('inbox.location')}
        anyName={t('inbox.allLocations')}
        options={locations}
        chosenId={filter.locationId}
        onChoose={chooseLocation}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: space.xs, paddingStart: space.md },
  filters: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  withinBar: { maxWidth: '100%' },
  place: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  placeName: { flexShrink: 1 },
});
