// Picks one of the workshop's slots: a day of the week shown, then a time on the location's clock.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Location } from '../../domain/company';
import { MINUTE_MS } from '../../domain/durations';
import { addDays, localDate } from '../../domain/localTime';
import { serviceSlotsOn } from '../../domain/serviceSlots';
import { useNow } from '../hooks/useNow';
import { useFormat } from '../i18n/format';
import { AppText } from './AppText';
import { FieldGroup } from './FormFields';
import { IconButton } from './IconButton';
import { Pill } from './Pill';

interface Props {
  location: Location;
  /** ISO text, or empty. */
  value: string;
  onChange: (startsAt: string) => void;
}

const DAYS_SHOWN = 7;

function openDays(
  location: Location,
  firstDate: string,
  now: Date,
): { date: string; slots: Date[] }[] {
  return Array.from({ length: DAYS_SHOWN }, (_, index) => addDays(firstDate, index))
    .map((date) => ({ date, slots: serviceSlotsOn(location, date).filter((slot) => slot > now) }))
    .filter(({ slots }) => slots.length > 0);
}

export function SlotPicker({ location, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const today = localDate(now, location.timeZone);
  const [firstDate, setFirstDate] = useState(
    value ? localDate(new Date(value), location.timeZone) : today,
  );
  const [tappedDate, setTappedDate] = useState(firstDate);

  const days = openDays(location, firstDate, now);
  const day =
    days.find(({ slots }) => slots.some((slot) => slot.toISOString() === value)) ??
    days.find(({ date }) => date === tappedDate) ??
    days[0];

  // A time that is no longer on screen must not be the one that is saved.
  function showDay(date: string): void {
    setTappedDate(date);
    if (date !== day?.date) onChange('');
  }

  function moveDays(by: number): void {
    setFirstDate(addDays(firstDate, by));
    onChange('');
  }

  const pager = (
    <>
      <IconButton
        icon="chevron-back"
        size={20}
        label={t('outcome.form.earlierDays')}
        disabled={firstDate <= today}
        onPress={() => moveDays(-DAYS_SHOWN)}
      />
      <IconButton
        icon="chevron-forward"
        size={20}
        label={t('outcome.form.laterDays')}
        onPress={() => moveDays(DAYS_SHOWN)}
      />
    </>
  );
  return (
    <>
      <FieldGroup label={t('outcome.form.day')} accessory={pager}>
        {days.map(({ date }) => (
          <Pill
            key={date}
            label={format.shortDay(new Date(date), 'UTC')}
            selected={date === day?.date}
            onPress={() => showDay(date)}
          />
        ))}
        {!day && (
          <AppText variant="label" tone="second">
            {t('outcome.form.noSlots')}
          </AppText>
        )}
      </FieldGroup>
      {day && (
        <FieldGroup label={t('outcome.form.time', { location: location.name })}>
          {day.slots.map((slot) => (
            <Pill
              key={slot.getTime()}
              label={format.clock(slot, location.timeZone)}
              selected={slot.toISOString() === value}
              onPress={() => onChange(slot.toISOString())}
              style={styles.time}
            />
          ))}
        </FieldGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 65 },
});
