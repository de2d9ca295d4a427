import { format } from 'date-fns';
import { round, uniq } from 'es-toolkit';

import { parseLocalDate } from '../../domain/calendar/localDate';
import type { SkillEstimate } from '../../domain/skill/skillHistory';
import { getLevelRange, listLevelsByMatch, type DatedLevel } from '../../domain/skill/skillTrend';
import { formatLevel, formatQuantity } from '../numbers';

const MAX_POINT_COUNT = 60;
const VIEW_BOX = '0 0 330 174';
const PLOT = { left: 24, right: 324, top: 8, bottom: 164 };

/** An inline SVG of the level after each of the latest matches, with its caption. */
export function renderHistoryChart(estimates: SkillEstimate[]): string {
  const levels = listLevelsByMatch(estimates, MAX_POINT_COUNT);
  const { min, max } = getLevelRange(levels);
  const columnWidth = (PLOT.right - PLOT.left) / Math.max(1, levels.length - 1);
  const getX = (index: number): number => round(PLOT.left + index * columnWidth, 1);
  const getY = (level: number): number =>
    round(PLOT.bottom - ((level - min) / (max - min)) * (PLOT.bottom - PLOT.top), 1);

  const lastX = getX(levels.length - 1);
  const vertices = levels.map(({ level }, index) => `${getX(index)},${getY(level)}`).join(' ');
  const gridLines = [min, (min + max) / 2, max].map(
    (level) => `
      <line x1="${PLOT.left}" x2="${PLOT.right}" y1="${getY(level)}" y2="${getY(level)}"/>
      <text y="${getY(level)}" dy="3">${formatLevel(level)}</text>`,
  );

  return `
    <svg class="history" viewBox="${VIEW_BOX}">
      <polygon points="${PLOT.left},${PLOT.bottom} ${vertices} ${lastX},${PLOT.bottom}"/>
      ${gridLines.join('')}
      <polyline points="${vertices}"/>
      <circle cx="${lastX}" cy="${getY(levels.at(-1)?.level ?? min)}" r="4"/>
    </svg>
    <small>${formatQuantity(levels.length, 'estimate')}, ${formatDateRange(levels)}</small>`;
}

function formatDateRange(levels: DatedLevel[]): string {
  const dates = levels.map(({ date }) => format(parseLocalDate(date), 'd MMM yyyy'));
  return uniq([dates[0], dates.at(-1)]).join(' to ');
}
