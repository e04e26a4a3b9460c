import { formatCount } from '../../utils/formatCount';

export function formatExperience(experienceYears) {
  return experienceYears === 0 ? 'Under a year' : formatCount(experienceYears, 'year');
}
