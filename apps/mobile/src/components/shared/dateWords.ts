import { noonOn, type Instant, type LocalDate } from '@back-and-neck/domain';
import { format } from 'date-fns/format';

type Moment = Instant | Date;

const DATE_FORMS = { plain: 'd MMMM', weekday: 'EEEE d MMMM', year: 'd MMMM yyyy' };
type DateForm = keyof typeof DATE_FORMS;

/** Like every moment here, in the phone's own zone. */
export const dateOfMoment = (moment: Moment, form: DateForm): string => format(moment, DATE_FORMS[form]);
export const writtenDate = (date: LocalDate, form: DateForm = 'plain'): string =>
  dateOfMoment(noonOn(date), form);
export const clockTime = (moment: Moment): string => format(moment, 'HH:mm');
export const dateAndTime = (moment: Moment): string =>
  `${dateOfMoment(moment, 'weekday')}, ${clockTime(moment)}`;
