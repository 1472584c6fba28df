import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScheduleInput } from '../../domain/scheduling/schedule';
import { deleteSchedule } from '../../services/scheduling/schedules';
import { Button } from '../../ui/button';
import { ErrorMessage } from '../../ui/error-message';
import { FormContent, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useColors } from '../../ui/theme';
import { COLUMN_STYLE, SPACING } from '../../ui/tokens';
import { DeleteButton } from '../shared/delete-button';
import { closeScreen } from '../shared/navigation';
import { UnsavedChangesGuard } from '../shared/unsaved-changes-guard';
import { ReminderFields } from './reminder-fields';
import { ScheduleEditorHeader } from './schedule-editor-header';
import { ScheduleTextField } from './schedule-text-field';
import { TimeField } from './time-field';
import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { useScheduleForm, type ScheduleFormState } from './use-schedule-form';
import { WeekdayField } from './weekday-field';

/** The footer does not scroll, so larger messages would leave the fields no height. */
const FOOTER_MAX_FONT_SCALE = 1.5;

const DELETE_CONFIRMATION = {
  title: 'Delete this prayer time?',
  message: 'Its reminders will stop. History keeps what you have prayed.',
};

interface ScheduleFormProps {
  /** Null for a new schedule. */
  scheduleId: string | null;
  initialValues: ScheduleInput;
}

export function ScheduleForm({ scheduleId, initialValues }: ScheduleFormProps): ReactElement {
  const form = useScheduleForm(scheduleId, initialValues);
  const { values, errorMessages, updateValues } = form;
  const [isDeleted, setIsDeleted] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFinished = form.isSaved || isDeleted;

  // Closing in an effect lets the guard see that nothing is unsaved first.
  useEffect(() => {
    if (isFinished) closeScreen();
  }, [isFinished]);

  return (
    <Screen>
      <ScheduleEditorHeader onSave={isKeyboardVisible ? form.submitForm : undefined} />
      <FormContent>
        <TimeField time={values} errorMessage={errorMessages.time} onChange={updateValues} />
        <WeekdayField
          weekdays={values.weekdays}
          errorMessage={errorMessages.weekdays}
          onChange={(weekdays) => updateValues({ weekdays })}
        />
        <ScheduleTextField
          textRef={values.textRef}
          onChange={(textRef) => updateValues({ textRef })}
        />
        <ReminderFields values={values} onChange={updateValues} />
        <TextField
          label="Name (optional)"
          placeholder="Such as Lauds, or On the way home"
          autoCapitalize="sentences"
          returnKeyType="done"
          defaultValue={initialValues.name}
          errorMessage={errorMessages.name}
          onChangeText={(name) => updateValues({ name })}
        />
        {scheduleId !== null && (
          <DeleteButton
            label="Delete this time"
            confirmation={DELETE_CONFIRMATION}
            deleteRecord={(dependencies) => deleteSchedule(dependencies, scheduleId)}
            onDeleted={() => setIsDeleted(true)}
          />
        )}
      </FormContent>
      <SaveFooter form={form} />
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty && !isFinished} />
    </Screen>
  );
}

function SaveFooter({ form }: { form: ScheduleFormState }): ReactElement {
  const { background, border } = useColors();
  const { save: saveMessage, time, weekdays, name } = form.errorMessages;
  const invalidFields = [time && 'the time', weekdays && 'the days', name && 'the name'].filter(
    Boolean,
  );

  return (
    <View style={[styles.footer, { backgroundColor: background, borderColor: border }]}>
      <View style={styles.footerColumn}>
        {saveMessage !== undefined && (
          <ErrorMessage message={saveMessage} maxFontScale={FOOTER_MAX_FONT_SCALE} />
        )}
        {invalidFields.length > 0 && (
          <Text
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}
          >
            {`Not saved yet. Check ${invalidFields.join(' and ')}.`}
          </Text>
        )}
        <Button label="Save" isBusy={form.isSaving} onPress={form.submitForm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  footerColumn: { ...COLUMN_STYLE, gap: SPACING.sm, paddingVertical: SPACING.md },
});
