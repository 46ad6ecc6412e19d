// Fills a template's blanks under a preview of what the customer will read, and sends it.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { blanksOf, templateValueSchema, type Template } from '../../domain/template';
import { useDraftEditor } from '../hooks/useDraft';
import { useOutreach } from '../hooks/useOutreach';
import { previewTemplate, valuesByBlank, wordsOf } from '../i18n/templateWords';
import { radius, space } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';
import { PersonText } from './PersonText';
import { ProblemNote } from './ProblemNote';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface Props {
  conversationId: string;
  template: Template;
  onSent: () => void;
  onClose: () => void;
}

const resolver = zodResolver(z.object({ values: z.array(templateValueSchema) }));

export function TemplateFormSheet({
  conversationId,
  template,
  onSent,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const editor = useDraftEditor(conversationId);
  const [problem, setProblem] = useState<string | null>(null);
  const outreach = useOutreach(conversationId, setProblem);

  const blanks = blanksOf(template.body);
  const begun = editor.read().template;
  const begunValues = begun?.id === template.id ? begun.values : [];
  const form = useForm({
    resolver,
    defaultValues: { values: blanks.map((_, place) => begunValues[place] ?? '') },
  });
  const typed = useWatch({ control: form.control, name: 'values' });

  const submit = form.handleSubmit(async (filled) => {
    setProblem(null);
    const values = valuesByBlank(template, filled.values);
    if (!(await outreach.send({ action: 'sendTemplate', templateId: template.id, values }))) return;
    editor.change({ template: null });
    onSent();
  });

  function labelOf(blank: string): string {
    return /^\d+$/.test(blank) ? t('composer.template.blank', { blank }) : wordsOf(blank);
  }

  function wordError({ type }: FieldError): string {
    if (type !== 'too_big') return t('composer.template.blankEmpty');
    return t('composer.template.blankTooLong', { most: String(templateValueSchema.maxLength) });
  }

  const footer = (
    <>
      {problem && <ProblemNote message={problem} />}
      <Button
        label={t('composer.template.send')}
        busy={outreach.isPending}
        onPress={() => void submit()}
      />
    </>
  );
  return (
    <Sheet visible title={wordsOf(template.name)} onClose={onClose} footer={footer}>
      <View style={styles.form}>
        <View style={[styles.preview, { backgroundColor: palette.raised }]}>
          <AppText variant="preview" tone="second">
            {t('composer.template.preview')}
          </AppText>
          <PersonText language={template.language}>{previewTemplate(template, typed)}</PersonText>
        </View>
        {blanks.map((blank, place) => (
          <Controller
            key={blank}
            control={form.control}
            name={`values.${place}`}
            render={({ field, fieldState }) => (
              <TextField
                label={labelOf(blank)}
                language={template.language}
                value={field.value}
                onChangeText={(value) => {
                  field.onChange(value);
                  editor.change({
                    template: { id: template.id, values: [...form.getValues('values')] },
                  });
                }}
                error={fieldState.error && wordError(fieldState.error)}
              />
            )}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg, paddingTop: space.lg },
  preview: { gap: space.xs, padding: space.md, borderRadius: radius.card },
});
