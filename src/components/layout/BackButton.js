import {useNavigation} from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import {ar} from '~translations/ar';

import {HeaderButton} from './HeaderButton';

export const BackButton = () => {
  const navigation = useNavigation();
  // The focus check ignores a second tap during the closing transition.
  const goBack = () => navigation.isFocused() && navigation.goBack();
  return <HeaderButton label={ar.common.back} icon={ArrowRight} onPress={goBack} />;
};
