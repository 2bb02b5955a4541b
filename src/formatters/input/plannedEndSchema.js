import { string } from 'yup';
import { createMessage } from './inputSchemas';

/** For a form that also has `plannedStart`. */
export const plannedEndSchema = string().test(
  'afterStart',
  createMessage('visits:edit.endBeforeStart'),
  (plannedEnd, { parent }) => plannedEnd > parent.plannedStart,
);
