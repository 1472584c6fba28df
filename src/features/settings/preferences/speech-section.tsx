import Cloud from 'lucide-react-native/icons/cloud';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';

import { getLanguageName } from '../../../domain/speech/languages';
import { resolveSpeechLocale } from '../../../domain/text/prayer-text';
import { updateDeviceSettings, updateSettings } from '../../../services/settings';
import { Card } from '../../../ui/card';
import { ButtonRow, SwitchRow } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { useServiceMutation } from '../../shared/queries';
import { SaveFailureSheet } from '../../shared/save-failure-sheet';
import { useSettings } from '../../shared/use-settings';
import { LanguageSheet } from '../language-sheet';
import { ChoiceSettingRow } from './choice-setting-row';
import { OfflineModelBanner } from './offline-model-banner';

const STRICTNESS_OPTIONS = [
  { value: 'relaxed', label: 'Relaxed' },
  { value: 'standard', label: 'Standard' },
] as const;

const SPEED_OPTIONS = [
  { value: 0.75, label: '0.75×' },
  { value: 1, label: '1×' },
  { value: 1.25, label: '1.25×' },
] as const;

export function SpeechSection(): ReactElement {
  const { locale, hasSystemSpeechConsent } = useSettings();
  const consentMutation = useServiceMutation(updateDeviceSettings);
  // Scripture is recognized in English whatever the language, so two models can be needed.
  const modelLocales = [...new Set([resolveSpeechLocale(null, locale), locale])];

  return (
    <Section label="Speaking and listening">
      <Card>
        <LanguageRow locale={locale} />
        <ChoiceSettingRow
          settingName="strictness"
          icon={Mic}
          title="How closely to match"
          options={STRICTNESS_OPTIONS}
        />
        <ChoiceSettingRow
          settingName="ttsRate"
          icon={Volume2}
          title="Listen-along speed"
          options={SPEED_OPTIONS}
        />
        <SwitchRow
          icon={Cloud}
          title="Phone’s speech service"
          subtitle="Used only when this phone cannot listen by itself. It may send your voice to Apple or Google."
          isOn={hasSystemSpeechConsent}
          onChange={(isOn) => consentMutation.mutate({ hasSystemSpeechConsent: isOn })}
        />
      </Card>
      {modelLocales.map((modelLocale) => (
        <OfflineModelBanner key={modelLocale} locale={modelLocale} />
      ))}
      <SaveFailureSheet mutation={consentMutation} />
    </Section>
  );
}

function LanguageRow({ locale }: { locale: string }): ReactElement {
  const updateMutation = useServiceMutation(updateSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ButtonRow
        icon={Languages}
        title="Language"
        value={getLanguageName(locale)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LanguageSheet
          selectedLocale={locale}
          onSelect={(selectedLocale) => updateMutation.mutate({ locale: selectedLocale })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <SaveFailureSheet mutation={updateMutation} />
    </>
  );
}
