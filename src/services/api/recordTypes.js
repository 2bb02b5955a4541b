// The names of the API's types, for JSDoc. `npm run generate:api` writes schema.d.ts from the server's OpenAPI file.

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * What the phone adds to a record that has unsent changes.
 * @typedef {{ syncState?: 'pending'|'failed', isRefused?: boolean }} LocalState
 */

/**
 * @typedef {Schemas['DeskSettings']} DeskSettings
 * @typedef {Schemas['Member'] & LocalState} Member
 * @typedef {Schemas['Customer'] & LocalState} Customer
 * @typedef {Schemas['Contact'] & LocalState} Contact
 * @typedef {Schemas['Contract'] & LocalState} Contract
 * @typedef {Schemas['Site'] & LocalState} Site
 * @typedef {Schemas['MaintenancePlan'] & LocalState} MaintenancePlan
 * @typedef {Schemas['Checklist']} Checklist
 * @typedef {Schemas['PriceItem']} PriceItem
 * @typedef {Schemas['Ticket'] & LocalState} Ticket
 * @typedef {Schemas['Task'] & LocalState} Task
 * @typedef {Schemas['Comment'] & LocalState} Comment
 * @typedef {Schemas['Visit'] & LocalState} Visit
 * @typedef {Schemas['TimeEntry'] & LocalState} TimeEntry
 * @typedef {Schemas['Cost'] & LocalState} Cost
 * @typedef {Schemas['Signature'] & LocalState} Signature
 * @typedef {Schemas['Notification'] & LocalState} Notification
 * @typedef {Schemas['ReportDelivery'] & LocalState} ReportDelivery
 * @typedef {Schemas['Conflict'] & LocalState} Conflict
 */

/**
 * The fields of a request body that the user chooses.
 * @template {keyof Schemas} BodyName
 * @typedef {Omit<Schemas[BodyName], 'id'|'createdAt'|'updatedAt'|'baseValues'>} Values
 */

export {};
