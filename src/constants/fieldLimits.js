/** Inclusive lengths, in code points after trimming. */
export const FIELD_LIMITS = {
  answer: { min: 0, max: 2000 },
  challengeText: { min: 10, max: 300 },
  debrief: { min: 0, max: 2000 },
  linkLabel: { min: 0, max: 60 },
  mapTitle: { min: 1, max: 80 },
  noteBody: { min: 1, max: 10000 },
  noteTitle: { min: 0, max: 80 },
  teamName: { min: 1, max: 30 },
  topicLabel: { min: 1, max: 24 },
  topicTitle: { min: 1, max: 60 },
};
