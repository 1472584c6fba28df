import { createContext, use } from 'react';
import { Keyboard } from 'react-native';

import type { ScheduleTextRef } from '../../domain/text/text-ref';
import { openTextDetail } from '../shared/navigation';
import { openCollection } from './library-navigation';

export interface TextPicker {
  selectedRef: ScheduleTextRef;
  onSelect: (textRef: ScheduleTextRef) => void;
}

/** Null in the Library, where a text or a collection opens its screen instead of being selected. */
export const TextPickerContext = createContext<TextPicker | null>(null);

export function useIsInPicker(): boolean {
  return use(TextPickerContext) !== null;
}

/** Returns the state and the press handler of the control that stands for `textRef`. */
export function useTextOption(textRef: ScheduleTextRef): {
  isSelected: boolean;
  onPress: () => void;
} {
  const picker = use(TextPickerContext);
  const selectText = picker?.onSelect ?? openScreen;

  return {
    isSelected: picker !== null && formatOptionKey(picker.selectedRef) === formatOptionKey(textRef),
    onPress: () => {
      Keyboard.dismiss();
      selectText(textRef);
    },
  };
}

function openScreen(textRef: ScheduleTextRef): void {
  if (textRef.kind !== 'rotate') openTextDetail(textRef);
  else if (textRef.collectionTag !== undefined) openCollection(textRef.collectionTag);
}

function formatOptionKey(textRef: ScheduleTextRef): string {
  return [textRef.kind, textRef.kind === 'rotate' ? textRef.collectionTag : textRef.id].join();
}
