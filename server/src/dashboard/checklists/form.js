import { LIMITS, removeControlCharacters } from '@waydesk/domain';
import { readFields } from '../common/forms.js';
import { readTextField } from '../validation/typedFields.js';

// The form has a field for each task, task0 to taskN, and a box whose lines are further tasks. A button that arranges
// the tasks sends its `action` with the form, and gets the form back unsaved.

const ARRANGE_ACTION = /^(append|up|down|remove)(?::(\d+))?$/;
const LIST_MARKER = /^(?:[-–*•☐□]|\d{1,3}[.)])\s+/;
const MAX_TASK_COUNT = LIMITS.checklistTaskCount.max;

export function buildForm({ name, tasks, newTasks = '' }) {
  const taskValues = Object.fromEntries(tasks.map((task, index) => [`task${index}`, task]));
  return { values: { name, newTasks, ...taskValues }, errors: {}, taskCount: tasks.length };
}

export function readForm(body, { t }) {
  const { name, newTasks, action } = readFields(body, ['name', 'newTasks', 'action']);
  const rowTasks = Object.values(readFields(body, listTaskFields(body)));
  const [, verb, index] = ARRANGE_ACTION.exec(action) ?? [];
  if (verb && verb !== 'append')
    return { form: arrangeTasks({ name, tasks: rowTasks, newTasks }, verb, Number(index)) };

  const tasks = [...rowTasks, ...splitTaskLines(newTasks)].filter((task) => task !== '');
  if (tasks.length > MAX_TASK_COUNT) {
    const errors = { newTasks: t('checklists.tooManyTasks', { max: MAX_TASK_COUNT, taskCount: tasks.length }) };
    return { form: { ...buildForm({ name, tasks: rowTasks, newTasks }), errors } };
  }
  const form = buildForm({ name, tasks });
  if (verb === 'append') return { form: { ...form, isUnsaved: true, focusedControl: 'newTasks' } };

  const checkedName = readTextField(t, name, LIMITS.checklistName);
  const checkedTasks = tasks.map((task) => readTextField(t, task, LIMITS.taskText));
  const errors = {
    name: checkedName.error,
    newTasks: tasks.length === 0 && t('checklists.noTasks'),
    ...Object.fromEntries(checkedTasks.map(({ error }, taskIndex) => [`task${taskIndex}`, error])),
  };
  if (Object.values(errors).some(Boolean)) return { form: { ...form, errors } };
  return { form, fields: { name: checkedName.value, tasks: checkedTasks.map(({ value }) => value) } };
}

function listTaskFields(body) {
  return Array.from({ length: MAX_TASK_COUNT }, (_, index) => `task${index}`).filter((field) => field in body);
}

/** A list that is pasted from a document brings its bullets or numbers along. */
function splitTaskLines(text) {
  return removeControlCharacters(text)
    .split('\n')
    .map((line) => line.trim().replace(LIST_MARKER, ''));
}

/** The focus stays with the task, so that pressing the key again moves it further. */
function arrangeTasks(checklist, verb, index) {
  const otherTasks = checklist.tasks.filter((task, taskIndex) => taskIndex !== index);
  if (verb === 'remove' || otherTasks.length === checklist.tasks.length) {
    const focusedControl = index < otherTasks.length ? `task${index}` : 'newTasks';
    return { ...buildForm({ ...checklist, tasks: otherTasks }), isUnsaved: true, focusedControl };
  }
  const newIndex = Math.min(Math.max(0, index + (verb === 'up' ? -1 : 1)), otherTasks.length);
  const tasks = otherTasks.toSpliced(newIndex, 0, checklist.tasks[index]);
  return { ...buildForm({ ...checklist, tasks }), isUnsaved: true, focusedControl: `${verb}:${newIndex}` };
}
