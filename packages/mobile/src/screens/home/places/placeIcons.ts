import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Building from 'lucide-react-native/icons/building';
import BusFront from 'lucide-react-native/icons/bus-front';
import Fuel from 'lucide-react-native/icons/fuel';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { PlaceCategory } from '../../../services/api/places';

export const PLACE_ICONS: Record<PlaceCategory, LucideIcon> = {
  locality: Building,
  street: Signpost,
  address: MapPinHouse,
  fuel: Fuel,
  food: Utensils,
  hospital: Hospital,
  clinic: Stethoscope,
  beach: TreePalm,
  pharmacy: Pill,
  lodging: BedDouble,
  shop: ShoppingBag,
  transit: BusFront,
  parking: SquareParking,
  park: Trees,
  attraction: Landmark,
  other: MapPin,
};
