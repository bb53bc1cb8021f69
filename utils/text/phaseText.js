import { defaultSeason } from '../../functions/domain/season.js';
import { clockText, dateText } from './timeText.js';

const dateAndTime = (millis) => `${dateText(millis)} at ${clockText(millis)}`;

/** How a phase explains itself. `noVoting` and `noReports` are set while their button is off. */
export function phaseText(season, phase) {
  const reportsOpen = `Live reports open ${dateAndTime(season.liveStartsAt)}.`;
  if (phase === 'voting') {
    return {
      status: `Voting is open until ${dateText(season.liveStartsAt)}`,
      occasion: 'Voting is open',
      noReports: reportsOpen,
    };
  }
  if (phase === 'live') {
    return {
      status: `Live until ${clockText(season.liveEndsAt)}`,
      occasion: 'Halloween night',
      noVoting: 'Voting has closed. Tonight, live reports keep the scores fresh.',
    };
  }
  const next = phase === 'over' ? defaultSeason(season.year + 1) : season;
  const opensOn = dateText(next.votingOpensAt);
  return {
    opensOn,
    status: `Voting opens ${opensOn}, ${next.year}`,
    occasion: `Voting opens ${opensOn}`,
    noVoting: `Voting opens ${opensOn}, ${next.year}.`,
    noReports: phase === 'over' ? 'Live reports have closed for this year.' : reportsOpen,
  };
}
