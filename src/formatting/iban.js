import {friendlyFormatIBAN} from 'ibantools';

/**
 * Groups a compact IBAN in fours. It has no direction marks, so that it can be pasted into a bank's
 * app; its Latin country code keeps the groups in left-to-right order.
 */
export const formatIban = iban => friendlyFormatIBAN(iban);
