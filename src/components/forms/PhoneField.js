import Phone from 'lucide-react-native/icons/phone';

import {TextField} from './TextField';

export const PhoneField = props => <TextField isOptional icon={Phone} inputMode="tel" {...props} />;
