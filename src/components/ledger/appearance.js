import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FilePlus from 'lucide-react-native/icons/file-plus-corner';
import Landmark from 'lucide-react-native/icons/landmark';
import ScrollText from 'lucide-react-native/icons/scroll-text';

export const STATUS_APPEARANCE = {
  active: {icon: CirclePlay, tone: 'info', barColor: 'primary'},
  paused: {icon: CirclePause, tone: 'warning', barColor: 'accent'},
  completed: {icon: CircleCheck, tone: 'success', barColor: 'success'},
};

export const ADJUSTMENT_APPEARANCE = {
  addition: {icon: FilePlus, tone: 'info'},
  discount: {icon: BadgePercent, tone: 'warning'},
  cancellation: {icon: Ban, tone: 'warning'},
};

export const METHOD_ICONS = {cash: Banknote, bank_transfer: Landmark, cheque: ScrollText};

/** Red for a negative figure: an over-collection or a loss. */
export const getSignColor = amount => (amount < 0 ? 'danger' : 'text');

/** Green once something has been paid. */
export const getPaidColor = amount => (amount > 0 ? 'success' : 'text');
