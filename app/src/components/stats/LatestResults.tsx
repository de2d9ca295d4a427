import type { ReactNode } from 'react';

import type { LatestResult } from '../../domain/statistics/results';
import { RESULT_LABELS } from '../../format/matchLabels';
import { Row } from '../Layout';
import { ResultBadge } from '../match/ResultBadge';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export function LatestResults({ results }: { results: readonly LatestResult[] }): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const resultLabels = results.map(({ result }) => RESULT_LABELS[result]);

  if (results.length === 0) return null;
  return (
    <Row
      wrap
      gap={isNarrow ? 2 : 4}
      accessible
      aria-label={`Latest results, oldest first: ${resultLabels.join(', ')}`}
      style={{ marginTop: 2 }}
    >
      {results.map(({ matchId, result }) => (
        <ResultBadge key={matchId} result={result} size={isNarrow ? 20 : 24} />
      ))}
    </Row>
  );
}
