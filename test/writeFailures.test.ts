import { describe, expect, it } from 'vitest';

import { recordTransaction, redeemSlotCode } from '@/actions/billing';
import { addBreeding, deleteBreeding, updateBreeding } from '@/actions/breedings';
import * as eventActions from '@/actions/checkEvents';
import { saveChecklistItem } from '@/actions/checklist';
import * as foalingActions from '@/actions/foaling';
import { toggleShortlistedName } from '@/actions/foalNames';
import { deleteFoal, renameFoal, requestReviewOnce, saveFoal } from '@/actions/foals';
import { deleteLogEntry, saveLogEntry } from '@/actions/logEntries';
import * as mareActions from '@/actions/mares';
import { reportName } from '@/actions/nameReports';
import { toggleAdvanceDay } from '@/actions/notificationSettings';
import { deletePhoto, savePhoto } from '@/actions/photos';
import * as pregnancyActions from '@/actions/pregnancies';
import { deleteReminder, saveReminder, setReminderActive } from '@/actions/reminders';
import { changeSettings, selectMare, selectUnits } from '@/actions/settings';
import { saveWallpaper } from '@/actions/wallpaper';
import { TEST_CODE_FOR_TWO_SLOTS } from '@dev/standIns/testSlotCode';

import { buildLogEntry, toTimestamp } from './builders';
import {
  archivedMare,
  foaledMare,
  logEntry,
  mare,
  PICKED_IMAGE,
  runWithFailures,
} from './writeFailureHarness';

const [pregnancy] = mare.pregnancies;
const [breeding] = pregnancy.breedings;
const [photo] = pregnancy.photos;
const photoReference = { mareId: mare.id, pregnancyId: pregnancy.id, photoId: photo.id };
const [reminder] = mare.reminders;
const [foal] = foaledMare.pregnancies[0].foals;
const movedEvent = { mareId: mare.id, eventId: 'moved-event' };
const foalReference = {
  mareId: foaledMare.id,
  pregnancyId: foaledMare.pregnancies[0].id,
  foalId: foal.id,
};

/** Each row is an action and its arguments after the context. */
const ACTION_CALLS = [
  [mareActions.addMare, { name: 'Hazel', breedingDate: '2026-06-01', photo: PICKED_IMAGE }],
  [
    mareActions.saveMareDetails,
    mare.id,
    { name: 'Hazel', breedType: 'american', photo: PICKED_IMAGE },
  ],
  [mareActions.saveVet, mare.id, { vetPhone: '601' }],
  [mareActions.saveEmergencyVetPhone, mare.id, '601'],
  [mareActions.archiveMare, mare.id],
  [mareActions.unarchiveMare, archivedMare.id],
  [mareActions.deleteMare, mare.id],
  [addBreeding, mare.id, { date: '2027-04-01', previousOutcome: 'lost' }],
  [updateBreeding, mare.id, { ...breeding, date: '2026-05-20' }],
  [deleteBreeding, mare.id, breeding.id],
  [pregnancyActions.saveRisks, mare.id, { risks: ['twins'] }],
  [pregnancyActions.endPregnancy, mare.id, { outcome: 'lost', endDate: '2027-04-01' }],
  [pregnancyActions.resumePregnancy, 'lost-pregnancy-mare'],
  [pregnancyActions.dismissPastEventsNote, mare.id],
  [eventActions.addCustomEvent, mare.id, { title: 'Dentist', dueDate: '2027-01-01' }],
  [eventActions.addPresetEvent, mare.id, 'heartbeatScan'],
  [eventActions.rescheduleEvent, movedEvent, { dueDate: '2027-01-01' }],
  [eventActions.resetEventDate, movedEvent],
  [eventActions.completeEvent, movedEvent, { doneDate: '2027-04-01' }],
  [eventActions.undoEventCompletion, movedEvent],
  [eventActions.toggleEventOffset, movedEvent, 14],
  [eventActions.resetEventOffsets, movedEvent],
  [eventActions.deleteEvent, movedEvent],
  [saveReminder, mare.id, { ...reminder, title: 'Vet' }],
  [setReminderActive, mare.id, reminder.id, false],
  [deleteReminder, mare.id, reminder.id],
  [saveLogEntry, mare.id, buildLogEntry('2027-04-10T08:00', { ph: 7 })],
  [deleteLogEntry, mare.id, logEntry.id],
  [foalingActions.recordStageTwo, mare.id, { hasRedBag: true }],
  [foalingActions.recordFalseAlarm, mare.id],
  [foalingActions.recordBirth, mare.id, 'foaled'],
  [foalingActions.saveFoalingTimes, mare.id, { bornAt: toTimestamp('2027-04-16T03:30') }],
  [foalingActions.completeNewbornStep, foaledMare.id, 'nurse'],
  [foalingActions.undoNewbornStep, foaledMare.id, 'stand'],
  [foalingActions.undoBirth, foaledMare.id],
  [saveFoal, foalReference, { ...foal, photo: PICKED_IMAGE }],
  [renameFoal, foalReference, 'Comet'],
  [deleteFoal, foalReference],
  [requestReviewOnce],
  [savePhoto, photoReference, { ...photo, image: PICKED_IMAGE }],
  [deletePhoto, photoReference],
  [saveChecklistItem, mare.id, { key: 'boosters', isDone: true }],
  [toggleShortlistedName, 'Bella Aurora'],
  [reportName, 'Bella Aurora', ''],
  [saveWallpaper, mare.id, { wallpaperId: 'dawn', wallpaperPhoto: PICKED_IMAGE }],
  [changeSettings, { language: 'cs' }],
  [selectMare, foaledMare.id],
  [selectUnits, { calciumUnit: 'dH' }],
  [toggleAdvanceDay, 14],
  [recordTransaction, { id: 'transaction-1', productId: 'extraSlot' }],
  [redeemSlotCode, TEST_CODE_FOR_TWO_SLOTS],
];

describe.each([
  ['one failed write', 1],
  ['a disk that stays full', Infinity],
])('after %s and a restart', (_description, failureCount) => {
  it.each(ACTION_CALLS)(
    '%o leaves all the old data or all the new',
    async (action, ...actionArguments) => {
      const runAction = (context) => action(context, ...actionArguments);
      const { data: oldData } = await runWithFailures(async () => {});
      const { data: newData, writeCount } = await runWithFailures(runAction);
      expect(newData).not.toEqual(oldData);

      for (let successCount = 0; successCount < writeCount; successCount += 1) {
        const { data } = await runWithFailures(runAction, { successCount, failureCount });

        expect([oldData, newData]).toContainEqual(data);
      }
    },
  );
});
