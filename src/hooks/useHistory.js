import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { endedIn, historyOf } from '../club/history';
import { useClub, useClubState } from '../context/ClubContext';

const useRecentSessions = () => useClub(useShallow((club) => endedIn(club.sessions)));

/** Summaries of past sessions, newest first. The archived ones are among them once `refreshArchive` has run. */
export function useHistory() {
  const recent = useRecentSessions();
  const archive = useClubState((state) => state.archive);
  return useMemo(() => historyOf(recent, archive?.summaries ?? []), [recent, archive]);
}

/** A past session in full, from memory or the archive: { session, failed }, both unset while it is being read. */
export function usePastSession(id) {
  const recent = useRecentSessions().find((session) => session.id === id);
  const readArchived = useClubState((state) => state.readArchived);
  const [read, setRead] = useState({});
  const needsReading = Boolean(id) && !recent;

  useEffect(() => {
    if (!needsReading) return;
    readArchived(id).then(
      (session) => setRead({ id, session }),
      () => setRead({ id, failed: true }),
    );
  }, [id, needsReading, readArchived]);

  if (recent) return { session: recent };
  return read.id === id ? read : {};
}

/** The latest past session, if there is one. The archive is searched only when no recent one is in memory. */
export function useLastSession() {
  const [latest] = useHistory();
  const refreshArchive = useClubState((state) => state.refreshArchive);
  const hasNone = !latest;
  useEffect(() => {
    if (hasNone) refreshArchive();
  }, [hasNone, refreshArchive]);
  return usePastSession(latest?.id).session;
}
