import { format } from 'date-fns';
import { escape } from 'es-toolkit';

import { parseLocalDate, type LocalDate } from '../../domain/calendar/localDate';
import type { Profile } from '../../domain/players/types';
import type { EstimatedSkillLevel } from '../../domain/skill/skillLevel';
import { getLevelRatio } from '../../domain/skill/skillTrend';
import { BRAND_MARK_PATH, BRAND_MARK_VIEW_BOX } from '../../theme/brandMark';
import { formatLevel } from '../numbers';
import { HAND_LABELS } from '../playerLabels';
import { describeLevelChange } from '../skillLabels';

const RING_RADIUS = 45;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export function renderHeader(
  { estimate, label, change, isProvisional }: EstimatedSkillLevel,
  { displayName, hand }: Profile,
  today: LocalDate,
): string {
  return `
    <header>
      <div class="player">
        <div class="brand">
          <svg viewBox="${BRAND_MARK_VIEW_BOX}"><path d="${BRAND_MARK_PATH}" fill-rule="evenodd"/></svg>
          <b>Tanteo</b> Padel Skill Report
        </div>
        <h1>${escape(displayName)}</h1>
        <p>${HAND_LABELS[hand]} · ${format(parseLocalDate(today), 'd MMMM yyyy')}</p>
      </div>
      ${renderLevelRing(estimate.level)}
      <div>
        <b class="level-label">${label}</b>
        <p>${isProvisional ? 'Provisional, on' : 'On'} a scale of 1.0 to 7.0</p>
        ${change === null ? '' : `<p>${describeLevelChange(change).text}</p>`}
      </div>
    </header>`;
}

function renderLevelRing(level: number): string {
  const dashArray = `${RING_CIRCUMFERENCE * getLevelRatio(level)} ${RING_CIRCUMFERENCE}`;
  return `
    <svg class="ring" viewBox="-50 -50 100 100">
      <circle r="${RING_RADIUS}"/>
      <circle class="arc" r="${RING_RADIUS}" stroke-dasharray="${dashArray}" transform="rotate(-90)"/>
      <text y="10">${formatLevel(level)}</text>
    </svg>`;
}
