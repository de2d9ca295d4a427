import { buildCourts, buildTemplateGroup } from '../../../test/builders/clubSetup';
import {
  applyGroup,
  createDefaultGroup,
  expandGroup,
  findOverlappingTemplates,
  groupTemplates,
} from './templateGroups';

const COURTS = buildCourts('Court 1', 'Court 2');

test('groups courts that share hours and weekdays, Monday first', () => {
  const courtIds = ['Court 1', 'Court 2'];
  const templates = expandGroup(buildTemplateGroup({ courtIds, weekdays: [0, 1, 6] }));

  expect(groupTemplates(templates, COURTS)).toEqual([
    buildTemplateGroup({ courtIds, weekdays: [1, 6, 0] }),
  ]);
});

test('keeps apart courts that have the same hours on different weekdays', () => {
  const groups = [
    buildTemplateGroup({ courtIds: ['Court 1'], weekdays: [1, 2] }),
    buildTemplateGroup({ courtIds: ['Court 2'], weekdays: [2] }),
  ];

  expect(groupTemplates(groups.flatMap(expandGroup), COURTS)).toEqual(groups);
});

test('orders the groups of one day by opening time', () => {
  const morning = buildTemplateGroup({ open: '09:00', close: '13:30' });
  const evening = buildTemplateGroup({ open: '16:30', close: '22:30' });

  expect(groupTemplates([evening, morning].flatMap(expandGroup), COURTS)).toEqual([
    morning,
    evening,
  ]);
});

test("finds that Sunday's hours past midnight overlap Monday's", () => {
  const mondayTemplates = expandGroup(buildTemplateGroup({ weekdays: [1], open: '01:00' }));
  const sundayGroup = buildTemplateGroup({ weekdays: [0], close: '01:30' });

  expect(findOverlappingTemplates(mondayTemplates, sundayGroup)).toEqual(mondayTemplates);
});

test('finds no overlap between hours that only touch', () => {
  const morningTemplates = expandGroup(buildTemplateGroup({ close: '15:00' }));

  expect(findOverlappingTemplates(morningTemplates, buildTemplateGroup({ open: '15:00' }))).toEqual(
    [],
  );
});

test('starts new hours on the courts that have none', () => {
  const templates = expandGroup(buildTemplateGroup({ courtIds: ['Court 1'] }));

  expect(createDefaultGroup(templates, COURTS).courtIds).toEqual(['Court 2']);
});

test('does not repeat the templates of a group that is already saved', () => {
  const group = buildTemplateGroup({ courtIds: ['Court 1'], weekdays: [1, 2] });

  expect(applyGroup(expandGroup(group), group, [])).toHaveLength(2);
});
