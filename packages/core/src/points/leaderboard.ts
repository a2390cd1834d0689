import type { Member } from '../entities/member';
import type { MonthTotal } from '../entities/points';
import { monthOf } from '../time/zoned';

export interface LeaderboardRow {
  member: Member;
  points: number;
  /** Standard competition ranking: equal totals share a rank, as in 1, 2, 2, 4. */
  rank: number;
}

interface LeaderboardInput {
  members: readonly Member[];
  totals: readonly MonthTotal[];
  month: string;
  timezone: string;
}

/**
 * Ranks members by their total in `month`, then by name. A member with 0 points is included only
 * if they are active and had joined by the end of `month`.
 */
export function buildLeaderboard({
  members,
  totals,
  month,
  timezone,
}: LeaderboardInput): LeaderboardRow[] {
  const pointsByMemberId = new Map(
    totals.filter((total) => total.month === month).map((total) => [total.memberId, total.points]),
  );
  const sortedRows = members
    .map((member) => ({ member, points: pointsByMemberId.get(member.id) ?? 0 }))
    .filter(
      ({ member, points }) =>
        points > 0 || (member.active && monthOf(member.createdAt, timezone) <= month),
    )
    .sort(
      (a, b) => b.points - a.points || a.member.displayName.localeCompare(b.member.displayName),
    );

  let rank = 0;
  return sortedRows.map((row, index) => {
    if (row.points !== sortedRows[index - 1]?.points) rank = index + 1;
    return { ...row, rank };
  });
}
