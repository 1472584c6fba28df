import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';

import { Sheet } from '../../ui/sheet';
import { useDependencies } from '../shared/app-dependencies';
import { PromptBlocker } from '../shared/prompt-blockers';

/** The one sheet of a flow. A screen reader reads the first step itself; this announces the rest. */
export function StepSheet(props: Required<ComponentProps<typeof Sheet>>): ReactElement {
  const { screenReader } = useDependencies();
  const stepText = `${props.title}\n${props.message}`;
  const previousStepText = useRef(stepText);

  useEffect(() => {
    if (stepText !== previousStepText.current) screenReader.announceMessage(stepText);
    previousStepText.current = stepText;
  }, [screenReader, stepText]);

  return (
    <>
      {/* A Prompt would hide the sheet, which on iOS dismisses a picker or share sheet above it. */}
      <PromptBlocker kind="unsavedEditor" />
      <Sheet {...props} />
    </>
  );
}
