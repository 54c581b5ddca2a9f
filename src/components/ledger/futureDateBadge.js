import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import {ar} from '~translations/ar';

const FUTURE_DATE_BADGE = {tone: 'neutral', icon: CalendarClock, text: ar.entries.futureDate};

/** Marks an entry that is in the totals although its date is after `today`. */
export const getFutureDateBadge = ({date}, today) => (date > today ? FUTURE_DATE_BADGE : undefined);
