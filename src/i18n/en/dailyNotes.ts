export const dailyNotes = {};
