import type { MatchRate } from '../../domain/statistics/results';
import { useTabNavigation } from '../../navigation/types';

type LinkedRateProps = { rate: MatchRate; onPress?: () => void };

/** Returns a function that creates the props of a figure that opens its matches under `title`. */
export function useMatchRateLink(): (rate: MatchRate, title: string) => LinkedRateProps {
  const navigation = useTabNavigation();

  return (rate, title) => {
    const { matchIds } = rate;
    if (matchIds.length === 0) return { rate };
    return { rate, onPress: () => navigation.navigate('StatsMatches', { title, matchIds }) };
  };
}
