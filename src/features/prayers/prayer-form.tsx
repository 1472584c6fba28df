import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  customPrayerInputSchema,
  type CustomPrayerInput,
} from '../../domain/prayers/custom-prayer';
import { saveCustomPrayer } from '../../services/custom-prayers';
import { Icon } from '../../ui/icon';
import { FormContent, Screen } from '../../ui/screen';
import { HeaderButton, ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { closeScreen } from '../shared/navigation';
import { useServiceMutation } from '../shared/queries';
import { SaveFailureSheet } from '../shared/save-failure-sheet';
import { createSchemaResolver } from '../shared/schema-resolver';
import { UnsavedChangesGuard } from '../shared/unsaved-changes-guard';
import { useSettings } from '../shared/use-settings';
import { DeletePrayerButton } from './delete-prayer-button';
import { PrayerLanguageField } from './prayer-language-field';
import { PrayerTextField } from './prayer-text-field';

interface PrayerFormProps {
  prayerId: string;
  isNew: boolean;
  initialValues: CustomPrayerInput;
}

export function PrayerForm({ prayerId, isNew, initialValues }: PrayerFormProps): ReactElement {
  const { backupEnabled } = useSettings();
  const { control, formState, handleSubmit, setFocus } = useForm<CustomPrayerInput>({
    defaultValues: initialValues,
    resolver: createSchemaResolver(customPrayerInputSchema),
    shouldFocusError: false,
  });
  const saveMutation = useServiceMutation((dependencies, input: CustomPrayerInput) =>
    saveCustomPrayer(dependencies, prayerId, input),
  );
  const isSaved = saveMutation.isSuccess;
  const [isDeleted, setIsDeleted] = useState(false);

  const submitForm = handleSubmit(
    (input) => {
      Keyboard.dismiss();
      saveMutation.mutate(input);
    },
    // The keyboard could cover the body's message or its counter.
    (errors) => (errors.title ? setFocus('title') : Keyboard.dismiss()),
  );

  // Navigating in an effect lets the guard see that nothing is unsaved first.
  useEffect(() => {
    if (isDeleted) router.dismissTo('/library');
    else if (isSaved && isNew) router.replace(`/text/custom/${prayerId}`);
    else if (isSaved) closeScreen();
  }, [isDeleted, isSaved, isNew, prayerId]);

  return (
    <Screen>
      <ScreenHeader
        title={isNew ? 'New prayer' : 'Edit prayer'}
        leading={<HeaderButton label="Cancel" onPress={closeScreen} />}
        trailing={<HeaderButton label="Save" isPrimary onPress={submitForm} />}
      />
      <FormContent>
        <PrayerTextField
          name="title"
          control={control}
          placeholder="A short name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('body')}
        />
        <PrayerTextField
          name="body"
          control={control}
          placeholder="Write or paste the words you want to pray"
          multiline
          // iOS scrolls the form to the caret only when the field grows instead of scrolling.
          scrollEnabled={false}
          style={styles.bodyInput}
        />
        <PrayerLanguageField control={control} />
        <View style={styles.privacyNote}>
          <Icon icon={Lock} color="textMuted" size={16} />
          <Text variant="caption" color="textMuted" style={styles.privacyText}>
            {backupEnabled ? 'Kept on this phone and in your backup.' : 'Kept on this phone.'}
          </Text>
        </View>
        {!isNew && (
          <DeletePrayerButton
            label="Delete this prayer"
            prayerId={prayerId}
            onDeleted={() => setIsDeleted(true)}
          />
        )}
      </FormContent>
      <SaveFailureSheet mutation={saveMutation} />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty && !isSaved && !isDeleted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bodyInput: { minHeight: 300 },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  privacyText: { flex: 1 },
});
