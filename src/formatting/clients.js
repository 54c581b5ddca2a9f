import {isolateNumber} from '~translations/bidi';

export const formatPhone = phone => phone && isolateNumber(phone);
