// All in the phone's time zone.
import { format } from 'date-fns/format';

export const formatDate = (instant) => format(instant, 'd MMM yyyy');

export const formatDateAndTime = (instant) => format(instant, 'EEE d MMM yyyy, HH:mm');
