import { router } from 'expo-router';

import type { ScheduleTextRef, TextRef } from '../../domain/text/text-ref';

/** Closes the current screen. A screen that a link opened directly returns to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openTextDetail({ kind, id }: TextRef): void {
  router.navigate({ pathname: '/text/[kind]/[id]', params: { kind, id } });
}

export function openPrompt(sessionId: string): void {
  router.navigate({ pathname: '/prompt/[sessionId]', params: { sessionId } });
}

/** Opens the editor of a new schedule with `textRef` selected. */
export function openNewSchedule(textRef: ScheduleTextRef): void {
  const params =
    textRef.kind === 'rotate'
      ? { textKind: textRef.kind, collectionTag: textRef.collectionTag }
      : { textKind: textRef.kind, textId: textRef.id };
  router.navigate({ pathname: '/schedule/new', params });
}
