import type { ChipOption } from '../../../components/controls/ChipGroup';
import type { AmenityCategory } from '../../../services/api/routes';
import { PLACE_ICONS } from '../places/placeIcons';

export const AMENITY_CATEGORIES: Record<
  AmenityCategory,
  { label: string; pluralName: string }
> = {
  fuel: { label: 'Fuel', pluralName: 'fuel stations' },
  food: { label: 'Food', pluralName: 'places to eat' },
  hospital: { label: 'Hospital', pluralName: 'hospitals' },
  clinic: { label: 'Clinic', pluralName: 'clinics' },
  beach: { label: 'Beach', pluralName: 'beaches' },
  pharmacy: { label: 'Pharmacy', pluralName: 'pharmacies' },
};

export const AMENITY_OPTIONS: ChipOption<AmenityCategory>[] = (
  Object.keys(AMENITY_CATEGORIES) as AmenityCategory[]
).map(value => ({
  value,
  label: AMENITY_CATEGORIES[value].label,
  icon: PLACE_ICONS[value],
}));
