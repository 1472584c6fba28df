import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  MAX_SCHEDULE_COUNT,
  MAX_SCHEDULE_NAME_LENGTH,
  scheduleInputSchema,
  type ScheduleInput,
} from '../../domain/scheduling/schedule';
import { ScheduleError } from '../../domain/scheduling/schedule-changes';
import { saveSchedule } from '../../services/scheduling/schedules';
import { useServiceMutation } from '../shared/queries';
import { createSchemaResolver } from '../shared/schema-resolver';

/** The message to show beside each field, and beside Save. */
type ErrorMessages = Partial<Record<'name' | 'time' | 'weekdays' | 'save', string>>;

export interface ScheduleFormState {
  values: ScheduleInput;
  errorMessages: ErrorMessages;
  isDirty: boolean;
  isSaving: boolean;
  isSaved: boolean;
  updateValues: (changes: Partial<ScheduleInput>) => void;
  submitForm: () => void;
}

function describeSaveError(error: Error | null): ErrorMessages {
  if (error === null) return {};
  const code = error instanceof ScheduleError ? error.code : null;
  if (code === 'duplicateTime') {
    return { time: 'You already have a prayer time then. Choose another.' };
  }
  if (code === 'tooManySchedules') {
    return {
      save: `You can keep up to ${MAX_SCHEDULE_COUNT} prayer times. Delete one to add this.`,
    };
  }
  return { save: 'This could not be saved. Your changes are still here, so try again.' };
}

export function useScheduleForm(
  scheduleId: string | null,
  initialValues: ScheduleInput,
): ScheduleFormState {
  const { control, formState, handleSubmit, setValues, trigger } = useForm<ScheduleInput>({
    defaultValues: initialValues,
    resolver: createSchemaResolver(scheduleInputSchema),
  });
  const values = useWatch({ control, compute: (currentValues: ScheduleInput) => currentValues });
  const saveMutation = useServiceMutation((dependencies, input: ScheduleInput) =>
    saveSchedule(dependencies, input, scheduleId),
  );
  const { errors, isDirty, isSubmitted } = formState;

  return {
    values,
    errorMessages: {
      name: errors.name && `Keep the name to ${MAX_SCHEDULE_NAME_LENGTH} characters.`,
      weekdays: errors.weekdays && 'Choose at least one day.',
      ...describeSaveError(saveMutation.error),
    },
    isDirty,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    updateValues: (changes) => {
      if (saveMutation.isError) saveMutation.reset();
      setValues(changes, { shouldDirty: true });
      if (isSubmitted) void trigger();
    },
    submitForm: () => {
      if (saveMutation.isPending || saveMutation.isSuccess) return;
      // The keyboard would cover the messages beside Save.
      Keyboard.dismiss();
      void handleSubmit((input) => saveMutation.mutate(input))();
    },
  };
}
