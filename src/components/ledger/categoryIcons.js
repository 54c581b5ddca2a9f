import Box from 'lucide-react-native/icons/box';
import Car from 'lucide-react-native/icons/car';
import Coffee from 'lucide-react-native/icons/coffee';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import Laptop from 'lucide-react-native/icons/laptop';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Plane from 'lucide-react-native/icons/plane';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Ruler from 'lucide-react-native/icons/ruler';
import Stamp from 'lucide-react-native/icons/stamp';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

import {getCategoryIconName} from '~formatting/categoryIcons';

export const CATEGORY_ICONS = {
  receipt: ReceiptText,
  printing: Printer,
  transport: Car,
  survey: Ruler,
  testing: FlaskConical,
  government: Stamp,
  consultant: HardHat,
  rent: KeyRound,
  salaries: Users,
  utilities: Zap,
  software: Laptop,
  hospitality: Coffee,
  travel: Plane,
  marketing: Megaphone,
  maintenance: Wrench,
  stationery: Paperclip,
  models: Box,
  design: DraftingCompass,
};

export const getCategoryIcon = category => CATEGORY_ICONS[getCategoryIconName(category)];
