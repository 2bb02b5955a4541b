import * as customers from './customerActions';
import * as entries from './entryActions';
import * as notifications from './notificationActions';
import * as operator from './operatorActions';
import * as phone from './phoneActions';
import * as plans from './planActions';
import * as recovery from './recoveryActions';
import * as reports from './reportActions';
import * as tickets from './ticketActions';
import * as visits from './visitActions';

// An action that needs a rare state has a high weight, because most of its draws are impossible.
const USER_ACTIONS_BY_WEIGHT = {
  1: [...Object.values(customers), tickets.saveFilter, tickets.createTicketForVisit],
  2: [tickets.createTicket, tickets.addTask, tickets.editTask, tickets.deleteTask, ...Object.values(entries)],
  3: [
    ...Object.values(plans),
    recovery.discardFailedChange,
    recovery.applyOwnLostChange,
    recovery.dismissOwnConflict,
    entries.postComment,
    reports.mailReport,
    visits.dispatchNewTicket,
    visits.editVisit,
    visits.moveVisitToSite,
    visits.linkVisitTicket,
    visits.deleteVisit,
    visits.saveMileage,
    visits.undoTravel,
  ],
  5: [
    tickets.signOffTicket,
    tickets.changeTicketStatus,
    tickets.closeTicket,
    visits.createVisit,
    visits.addSecondTechnician,
    visits.moveCrew,
    visits.moveMemberWork,
    visits.cancelVisit,
    visits.correctTimes,
    visits.interruptVisit,
  ],
  10: [
    notifications.markOwnNotificationSeen,
    tickets.editTicket,
    tickets.signOffTicketWithRefusedWork,
    recovery.recoverFailedChange,
    visits.startTravel,
    visits.arriveAtVisit,
    visits.recordPosition,
    visits.completeVisit,
  ],
};

const PHONE_EVENTS_BY_WEIGHT = {
  1: [phone.expireSession, phone.revokeSession, phone.signOut, phone.downloadAgain, ...Object.values(operator)],
  3: [phone.terminateApp],
  8: [phone.advanceClock],
  16: [phone.goOffline, phone.goOnline, phone.receivePush],
};

/** Each action appears as often as its weight. */
export const USER_ACTIONS = repeatByWeight(USER_ACTIONS_BY_WEIGHT);
export const PHONE_EVENTS = repeatByWeight(PHONE_EVENTS_BY_WEIGHT);

function repeatByWeight(actionsByWeight) {
  return Object.entries(actionsByWeight).flatMap(([weight, actions]) => Array(Number(weight)).fill(actions).flat());
}
