import Big from 'big.js';
import { parseISO } from 'date-fns/parseISO';

/**
 * A line of a work summary that differs. An added line has no `signed`, and a removed one has no `current`.
 * @typedef {{ kind: 'task'|'time'|'cost', signed?: object, current?: object }} WorkChange
 */

/**
 * Compares the tasks, time and costs of two work summaries. Comments and names are not work, so they are left out.
 * @returns {WorkChange[]}
 */
export function listWorkChanges(signedSummary, currentSummary) {
  function compareLines(kind, field, isEqual, ...editPredicates) {
    const { unpairedSigned, unpairedCurrent } = pairLines(signedSummary[field], currentSummary[field], isEqual);
    return pairEditedLines(unpairedSigned, unpairedCurrent, editPredicates).map((change) => ({ kind, ...change }));
  }

  return [
    ...compareLines('time', 'timeEntries', isSameTime, hasSameStart, hasSameMember),
    ...compareLines('cost', 'costs', isSameCost, hasSameDescription),
    ...compareLines('task', 'tasks', hasSameText),
  ];
}

// A summary holds no ids, so an edited line is recognised by what it kept. The predicates are tried in order.
function pairEditedLines(signedLines, currentLines, [isEdit, ...otherPredicates]) {
  if (!isEdit) return [...signedLines.map((signed) => ({ signed })), ...currentLines.map((current) => ({ current }))];
  const { pairs, unpairedSigned, unpairedCurrent } = pairLines(signedLines, currentLines, isEdit);
  return [...pairs, ...pairEditedLines(unpairedSigned, unpairedCurrent, otherPredicates)];
}

function pairLines(signedLines, currentLines, isPair) {
  const pairs = [];
  const unpairedSigned = [];
  const unpairedCurrent = [...currentLines];
  for (const signed of signedLines) {
    const index = unpairedCurrent.findIndex((current) => isPair(signed, current));
    if (index === -1) unpairedSigned.push(signed);
    else pairs.push({ signed, current: unpairedCurrent.splice(index, 1)[0] });
  }
  return { pairs, unpairedSigned, unpairedCurrent };
}

function isSameTime(signed, current) {
  return signed.minutes === current.minutes && hasSameStart(signed, current);
}

export function hasSameStart(signed, current) {
  const signedStartMs = parseISO(signed.start).getTime();
  // An unreadable start, which release 1.0 could store, is no evidence of a change.
  return Number.isNaN(signedStartMs) || signedStartMs === Date.parse(current.start);
}

function hasSameMember(signed, current) {
  return signed.memberName === current.memberName;
}

// The server pads decimals, so "3" in a cost that was signed for unsent is later "3.000". Totals are not
// compared, because release 1.0 rounded them to 2 decimals in every currency.
function isSameCost(signed, current) {
  const hasSameFigures = ['quantity', 'unitPrice'].every((field) => new Big(signed[field]).eq(current[field]));
  return hasSameFigures && hasSameDescription(signed, current);
}

function hasSameDescription(signed, current) {
  return signed.description === current.description;
}

function hasSameText(signed, current) {
  return signed.text === current.text;
}
