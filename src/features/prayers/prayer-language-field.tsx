import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { CustomPrayerInput } from '../../domain/prayers/custom-prayer';
import { getLanguageName } from '../../domain/speech/languages';
import { Card } from '../../ui/card';
import { ButtonRow } from '../../ui/row';
import { LanguageSheet } from '../settings/language-sheet';

export function PrayerLanguageField({
  control,
}: {
  control: Control<CustomPrayerInput>;
}): ReactElement {
  const { value: locale, onChange } = useController({ name: 'locale', control }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card>
        <ButtonRow
          icon={Languages}
          title="Language"
          value={getLanguageName(locale)}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        />
      </Card>
      {isSheetOpen && (
        <LanguageSheet
          selectedLocale={locale}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
