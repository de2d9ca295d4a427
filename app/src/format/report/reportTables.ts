import type { SkillReport } from '../../domain/skill/skillReport';
import { sumShotCounts, type ShotTotals } from '../../domain/statistics/shotTypeStats';
import type { Rate } from '../../domain/statistics/winCount';
import { formatCount, formatPercent, MISSING_VALUE } from '../numbers';
import { SHOT_TYPE_LABELS } from '../shotLabels';
import { formatCoverage, formatWinCount } from '../statsLabels';

export function renderShotTable({ shotTypes }: SkillReport): string {
  const totals = sumShotCounts(shotTypes);
  if (totals.shotCount === 0) return '<p>No shots were tagged in these matches.</p>';
  return renderTable(
    ['Shot', 'In play', 'Winners', 'Errors', 'Accuracy'],
    [
      ...shotTypes.map((stats) => formatShotRow(SHOT_TYPE_LABELS[stats.type], stats)),
      formatShotRow('All shots', totals),
    ],
    'Accuracy is winners out of winners and errors.',
  );
}

export function renderPointTable({ pointStats, shotPatterns }: SkillReport): string {
  const { matchCount, scoredMatchCount, serveMatchCount } = pointStats;
  if (scoredMatchCount === 0) return '<p>None of these matches was scored point by point.</p>';
  const serveCoverage =
    serveMatchCount < scoredMatchCount ? `, ${serveMatchCount} with the server known` : '';
  return renderTable(
    ['Figure', 'Count', 'Rate'],
    [
      formatRateRow('Points won on serve', pointStats.servePoints),
      formatRateRow('Points won on return', pointStats.returnPoints),
      formatRateRow('Service games held', pointStats.serviceGames),
      formatRateRow('Break points converted', pointStats.breakPointsEarned),
      formatRateRow('Break points saved', pointStats.breakPointsFaced),
      formatRateRow('Games won from deuce', pointStats.deuceGames),
      formatRateRow('Accuracy on pressure points', shotPatterns.onPressurePoints),
      formatRateRow('Accuracy on other points', shotPatterns.onOtherPoints),
    ],
    `${formatCoverage(scoredMatchCount, matchCount)}${serveCoverage}.`,
  );
}

function formatShotRow(label: string, totals: ShotTotals): string[] {
  const counts = [totals.inPlayCount, totals.winnerCount, totals.errorCount];
  return [label, ...counts.map(formatCount), formatPercent(totals.accuracy.ratio)];
}

function formatRateRow(label: string, rate: Rate): string[] {
  const counts = rate.totalCount > 0 ? formatWinCount(rate) : MISSING_VALUE;
  return [label, counts, formatPercent(rate.ratio)];
}

function renderTable(headings: string[], rows: string[][], caption: string): string {
  return `
    <table>
      ${renderRow(headings, 'th')}
      ${rows.map((cells) => renderRow(cells, 'td')).join('')}
    </table>
    <small>${caption}</small>`;
}

function renderRow(cells: string[], tagName: 'th' | 'td'): string {
  return `<tr>${cells.map((cell) => `<${tagName}>${cell}</${tagName}>`).join('')}</tr>`;
}
