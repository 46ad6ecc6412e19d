// Fields that react-hook-form controls, each with its label and, beneath it, its problem.
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { outcome } from '../i18n/strings/outcome';
import { space } from '../theme/metrics';
import { AppText } from './AppText';
import { Pill } from './Pill';
import { TextField } from './TextField';

interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

interface TypedProps extends Pick<ComponentProps<typeof TextField>, 'inputMode'> {
  /** What to say when the entry is refused, if it is not plain text. */
  problem?: string;
}

interface GroupProps {
  label: string;
  problem?: string;
  /** Buttons at the end of the label's line. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function TypedField<Values extends FieldValues, Output>({
  control,
  name,
  problem,
  ...inputProps
}: FieldProps<Values, Output> & TypedProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const isTooLong = fieldState.error?.type === 'too_big';
  const error = problem ?? t(isTooLong ? 'outcome.problem.tooLong' : 'outcome.problem.empty');
  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCorrect={false}
      returnKeyType="done"
      error={fieldState.invalid ? error : undefined}
    />
  );
}

/** One of the usual choices, or the colleague's own words. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  choices,
}: FieldProps<Values, Output> & {
  choices: readonly (keyof typeof outcome.choice)[];
}): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const isOwnWords = !choices.includes(value);
  return (
    <>
      <FieldGroup label={label}>
        {choices.map((choice) => (
          <Pill
            key={choice}
            label={t(`outcome.choice.${choice}`)}
            selected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
        <Pill
          label={t('outcome.form.other')}
          selected={isOwnWords}
          onPress={() => onChange(isOwnWords ? value : '')}
        />
      </FieldGroup>
      {isOwnWords && (
        <TypedField control={control} name={name} label={t('outcome.form.ownWords')} />
      )}
    </>
  );
}

/** Pills or tiles that wrap under one label. */
export function FieldGroup({ label, problem, accessory, children }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.head}>
        <AppText variant="label" weight="semibold" style={styles.label}>
          {label}
        </AppText>
        {accessory}
      </View>
      <View style={styles.options}>{children}</View>
      {problem !== undefined && (
        <AppText role="alert" variant="preview" tone="danger">
          {problem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
