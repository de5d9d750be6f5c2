import { emptyCourtSentence, namesOf, namesWho, unequalTimeSentence } from '../../components/session/wording';
import { Banner } from '../../components/ui/Banner';
import { benchedOutOfTurn, emptyRestrictedCourts, unequalTime } from '../../engine';
import { useLookups } from '../../hooks/useLookups';
import { useSessionActions } from '../../hooks/useSession';

/** What is unusual about the preview, each with its mend where there is one. */
export function PreviewNotices({ session, round }) {
  const { nameOf, ratingOf } = useLookups();
  const { openCourt, unlinkPartners } = useSessionActions();
  const opening = (court) => ({
    title: `Open ${court.name} to everyone this round`,
    onPress: () => openCourt(court.id),
  });
  const unlinking = (pair) => ({ title: `Unlink ${namesOf(pair, nameOf)}`, onPress: () => unlinkPartners(pair[0]) });
  const outOfTurn = benchedOutOfTurn(session);

  const notices = [
    round.redrawn && { tone: 'info', text: 'Redrawn after a change to the players or courts.' },
    outOfTurn.length > 0 && {
      text: `${namesWho(outOfTurn, nameOf, 'sits', 'sit')} out of turn. Later rounds make up for it.`,
    },
    ...emptyRestrictedCourts(session, round, ratingOf).map((notice) => ({
      text: emptyCourtSentence(notice),
      action: notice.openingAddsGame && opening(notice.court),
    })),
    ...unequalTime(session, ratingOf).map((notice) => ({
      text: unequalTimeSentence(notice, nameOf),
      action: notice.court ? opening(notice.court) : unlinking(notice.pair),
    })),
  ];
  return notices
    .filter(Boolean)
    .map((notice, place) => <Banner key={place} tone="warning" role="status" {...notice} />);
}
