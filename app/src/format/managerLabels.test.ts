import { identity } from 'es-toolkit';

import { buildCourts, buildTemplateGroup } from '../../test/builders/clubSetup';
import { formatTemplateGroup } from './managerLabels';

const COURT_NAMES = ['Court 1', 'Court 2', 'Court 3', 'Court 10', 'Central'];

function formatGroup(overrides) {
  return formatTemplateGroup(buildTemplateGroup(overrides), buildCourts(...COURT_NAMES), identity);
}

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day · 09:00–22:30'],
  [[1, 2, 3, 4, 5], 'Mon–Fri · 09:00–22:30'],
  [[0, 6], 'Sat, Sun · 09:00–22:30'],
  [[0, 1, 5, 6], 'Mon, Fri–Sun · 09:00–22:30'],
])('formats weekdays %j as "%s"', (weekdays, expectedTitle) => {
  expect(formatGroup({ weekdays }).title).toBe(expectedTitle);
});

test.each([
  [COURT_NAMES, '90 min · All courts'],
  [['Court 2'], '90 min · Court 2'],
  [['Court 1', 'Court 2', 'Court 3', 'Court 10'], '90 min · Courts 1–3, 10'],
  [['Central', 'Court 1'], '90 min · Court 1, Central'],
])('formats courts %j as "%s"', (courtIds, expectedSubtitle) => {
  expect(formatGroup({ courtIds }).subtitle).toBe(expectedSubtitle);
});
