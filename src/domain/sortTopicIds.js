export const SELF_ASSESSMENT_TOPIC_ID = 'self-assessment';
export const REMINDERS_TOPIC_ID = 'reminders';
