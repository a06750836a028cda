import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Receipt from 'lucide-react-native/icons/receipt-text';

/** Each tab's route, with its icon on iOS (`sf`), Android (`md`) and the web. */
export const TABS = [
  { name: 'index', sf: 'house', md: 'home', web: House },
  { name: 'card', sf: 'person.text.rectangle', md: 'id_card', web: IdCard },
  { name: 'network', sf: 'mappin.circle', md: 'location_on', web: MapPin },
  { name: 'reimbursement', sf: 'doc.text', md: 'receipt_long', web: Receipt },
  { name: 'profile', sf: 'person.crop.circle', md: 'account_circle', web: CircleUser },
] as const;
