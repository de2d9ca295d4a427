import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

export const FIRST_COLUMN_SELECTION = { index: 0, onSelect: jest.fn() };

export function buildWeekColumn(index: number) {
  const label = `Week ${index + 1}`;
  return { label, accessibilityLabel: label };
}

/** A chart draws nothing before its first layout event, which the test renderer does not send. */
export function renderChart(chart: ReactElement, width = 310) {
  render(chart);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width } } });
}
