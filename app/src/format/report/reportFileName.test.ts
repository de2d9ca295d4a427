import { getReportFileName } from './reportFileName';

test.each([
  ['Marta', 'tanteo-report-marta-2027-01-07.pdf'],
  ['Tomás Muñoz', 'tanteo-report-tomas-munoz-2027-01-07.pdf'],
  ['../Al/Jo: "100%"?', 'tanteo-report-al-jo-100-2027-01-07.pdf'],
  ['李娜 🎾', 'tanteo-report-2027-01-07.pdf'],
])('names the report of %s', (displayName, expectedFileName) => {
  expect(getReportFileName(displayName, '2027-01-07')).toBe(expectedFileName);
});
