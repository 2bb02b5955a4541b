/** What the mail says beside the report's own texts, by language. */
export const REPORT_MAIL_TEXTS = {
  en: {
    heading: 'Your service report',
    formatIntroduction: (deskName) => `The signed report of the work by ${deskName} is attached as a PDF.`,
    signedBy: 'Signed by',
    reply: 'Any questions about this work? Just reply to this email.',
    formatNoReply: (deskName) => `Replies to this email are not read. If you have questions, contact ${deskName}.`,
  },
  es: {
    heading: 'Su informe de servicio',
    formatIntroduction: (deskName) => `Adjuntamos en PDF el informe firmado del trabajo de ${deskName}.`,
    signedBy: 'Firmado por',
    reply: '¿Tiene alguna consulta sobre este trabajo? Responda a este correo.',
    formatNoReply: (deskName) => `Las respuestas a este correo no se leen. Por consultas, contacte con ${deskName}.`,
  },
};
