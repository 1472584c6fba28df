import type { ReactElement } from 'react';

import { findNearestLocale, SPEECH_LANGUAGES } from '../../domain/speech/languages';
import { Card } from '../../ui/card';
import { RadioRow } from '../../ui/row';
import { ScrollContent } from '../../ui/screen';
import { HeaderButton, ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { SheetFrame } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useRegionalPreferences } from '../shared/use-regional-preferences';

interface LanguageSheetProps {
  selectedLocale: string;
  /** `onClose` follows it. */
  onSelect: (locale: string) => void;
  onClose: () => void;
}

export function LanguageSheet({
  selectedLocale,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const phoneLocale = useRegionalPreferences().locale;
  const suggestedLocales = [selectedLocale, phoneLocale].map(findNearestLocale);
  const groups = [
    {
      label: 'Suggested',
      languages: SPEECH_LANGUAGES.filter(({ locale }) => suggestedLocales.includes(locale)),
    },
    {
      label: 'Other languages',
      languages: SPEECH_LANGUAGES.filter(({ locale }) => !suggestedLocales.includes(locale)),
    },
  ];

  function selectLocale(locale: string): void {
    onSelect(locale);
    onClose();
  }

  return (
    <SheetFrame title="Language" isFullHeight onClose={onClose}>
      <ScreenHeader title="Language" leading={<HeaderButton label="Cancel" onPress={onClose} />} />
      <ScrollContent hasBottomInset>
        <Text variant="caption" color="textMuted" isCentered>
          Scripture is always spoken in English. Each of your own prayers can have its own language.
        </Text>
        {groups.map(({ label, languages }) => (
          <Section key={label} label={label}>
            <Card>
              {languages.map(({ locale, englishName, nativeName }) => (
                <RadioRow
                  key={locale}
                  title={englishName}
                  value={nativeName === englishName ? undefined : nativeName}
                  isSelected={locale === selectedLocale}
                  onPress={() => selectLocale(locale)}
                />
              ))}
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </SheetFrame>
  );
}
