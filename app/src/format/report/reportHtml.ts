import { escape } from 'es-toolkit';

import type { LocalDate } from '../../domain/calendar/localDate';
import type { Profile } from '../../domain/players/types';
import type { SkillReport } from '../../domain/skill/skillReport';
import { MIN_SAMPLE_SIZE } from '../../domain/statistics/winCount';
import { describeSkillFactors, formatMissingShots, formatTipTitle } from '../skillLabels';
import { renderHeader } from './reportHeader';
import { renderHistoryChart } from './reportHistoryChart';
import { REPORT_STYLES } from './reportStyles';
import { renderPointTable, renderShotTable } from './reportTables';

/** The trainer's report: one A4 page that loads nothing. The name is its only text from a user. */
export function renderReportHtml(report: SkillReport, profile: Profile, today: LocalDate): string {
  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>Skill report for ${escape(profile.displayName)}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>
        ${renderHeader(report, profile, today)}
        <div class="columns">
          <section><h2>What Moves the Level</h2>${renderFactors(report)}</section>
          <section><h2>Level History</h2>${renderHistoryChart(report.estimates)}</section>
        </div>
        <div class="columns">
          <section><h2>Shots</h2>${renderShotTable(report)}</section>
          <section><h2>Serve and Pressure</h2>${renderPointTable(report)}</section>
        </div>
        <section><h2>What to Work On</h2><div class="columns">${renderTips(report)}</div></section>
        <footer>
          Figures cover the last ${report.estimate.matchCount} matches, as the player recorded them in
          Tanteo. Points and games are the pair’s, and shots are the player’s own. A dash stands for a
          percentage of fewer than ${MIN_SAMPLE_SIZE} cases. The level is an estimate, not an official rating.
        </footer>
      </body>
    </html>`;
}

function renderFactors(report: SkillReport): string {
  return describeSkillFactors(report)
    .map(
      ({ label, value, ratio, caption }) => `
        <div class="factor">
          <div class="factor-title"><b>${label}</b><b>${value}</b></div>
          <div class="bar"><div style="width: ${Math.round((ratio ?? 0) * 100)}%"></div></div>
          <small>${caption}</small>
        </div>`,
    )
    .join('');
}

function renderTips({ tips, missingShotCount }: SkillReport): string {
  const cards = tips.map(
    (tip) => `
      <div class="tip">
        <h3>${formatTipTitle(tip)}</h3>
        <p>${tip.tip}</p>
        <h4>Drill: ${tip.drillName}</h4>
        <p>${tip.drill}</p>
      </div>`,
  );
  if (missingShotCount > 0) {
    cards.push(`
      <div class="tip">
        <h3>More tagged shots needed</h3>
        <p>Naming the two weakest shots needs ${formatMissingShots(missingShotCount)}.</p>
      </div>`);
  }
  return cards.join('');
}
