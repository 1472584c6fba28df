import type {
  CompletionMethod,
  RotationKind,
  Session,
  SessionState,
} from '../domain/scheduling/session';
import { decodeTextRef, encodeTextRef, type TextRefColumns } from './text-ref-columns';

export type SessionRow = TextRefColumns & {
  id: string;
  schedule_id: string | null;
  occurrence_key: string | null;
  rotation_kind: RotationKind | null;
  title_snapshot: string;
  text_snapshot: string;
  locale_snapshot: string | null;
  local_date: string;
  scheduled_for: string | null;
  opened_at: string;
  completed_at: string | null;
  state: SessionState;
  method: CompletionMethod | null;
};

export function encodeSession(session: Session): SessionRow {
  return {
    id: session.id,
    schedule_id: session.scheduleId,
    occurrence_key: session.occurrenceKey,
    ...encodeTextRef(session.textRef),
    rotation_kind: session.rotationKind,
    title_snapshot: session.titleSnapshot,
    text_snapshot: session.textSnapshot,
    locale_snapshot: session.localeSnapshot,
    local_date: session.localDate,
    scheduled_for: session.scheduledFor,
    opened_at: session.openedAt,
    completed_at: session.completedAt,
    state: session.state,
    method: session.method,
  };
}

export function decodeSession(row: SessionRow): Session {
  return {
    id: row.id,
    scheduleId: row.schedule_id,
    occurrenceKey: row.occurrence_key,
    textRef: decodeTextRef(row),
    rotationKind: row.rotation_kind,
    titleSnapshot: row.title_snapshot,
    textSnapshot: row.text_snapshot,
    localeSnapshot: row.locale_snapshot,
    localDate: row.local_date,
    scheduledFor: row.scheduled_for,
    openedAt: row.opened_at,
    completedAt: row.completed_at,
    state: row.state,
    method: row.method,
  };
}
