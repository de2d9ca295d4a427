import { formatDistance } from '../format/bookingLabels';
import { useServices } from '../services/ServicesContext';

/** Returns a distance formatter that follows the phone's choice of kilometres or miles. */
export function useDistanceFormat(): (distanceKm: number) => string {
  const { distanceUnit } = useServices().system.getRegionalSettings();
  return (distanceKm) => formatDistance(distanceKm, distanceUnit);
}
