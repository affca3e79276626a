import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import alarm from '@iconify-icons/mdi/alarm';
import alert from '@iconify-icons/mdi/alert';
import alertCircle from '@iconify-icons/mdi/alert-circle';
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import alertOutline from '@iconify-icons/mdi/alert-outline';
import archiveOutline from '@iconify-icons/mdi/archive-outline';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import backupRestore from '@iconify-icons/mdi/backup-restore';
import bellCogOutline from '@iconify-icons/mdi/bell-cog-outline';
import bellOffOutline from '@iconify-icons/mdi/bell-off-outline';
import bellOutline from '@iconify-icons/mdi/bell-outline';
import bellRingOutline from '@iconify-icons/mdi/bell-ring-outline';
import bookOpenPageVariantOutline from '@iconify-icons/mdi/book-open-page-variant-outline';
import bookOpenVariant from '@iconify-icons/mdi/book-open-variant';
import calendarBlankOutline from '@iconify-icons/mdi/calendar-blank-outline';
import calendarCheckOutline from '@iconify-icons/mdi/calendar-check-outline';
import calendarEdit from '@iconify-icons/mdi/calendar-edit';
import calendarHeart from '@iconify-icons/mdi/calendar-heart';
import calendarMonthOutline from '@iconify-icons/mdi/calendar-month-outline';
import calendarRemoveOutline from '@iconify-icons/mdi/calendar-remove-outline';
import cameraOutline from '@iconify-icons/mdi/camera-outline';
import cellphone from '@iconify-icons/mdi/cellphone';
import cellphoneArrowDown from '@iconify-icons/mdi/cellphone-arrow-down';
import cellphoneCheck from '@iconify-icons/mdi/cellphone-check';
import certificateOutline from '@iconify-icons/mdi/certificate-outline';
import chartLine from '@iconify-icons/mdi/chart-line';
import check from '@iconify-icons/mdi/check';
import checkCircle from '@iconify-icons/mdi/check-circle';
import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import checkDecagram from '@iconify-icons/mdi/check-decagram';
import checkboxBlankCircleOutline from '@iconify-icons/mdi/checkbox-blank-circle-outline';
import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import circleMedium from '@iconify-icons/mdi/circle-medium';
import clipboardTextOutline from '@iconify-icons/mdi/clipboard-text-outline';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import close from '@iconify-icons/mdi/close';
import cloudOutline from '@iconify-icons/mdi/cloud-outline';
import cloudUploadOutline from '@iconify-icons/mdi/cloud-upload-outline';
import contentSaveAlertOutline from '@iconify-icons/mdi/content-save-alert-outline';
import creation from '@iconify-icons/mdi/creation';
import databaseAlertOutline from '@iconify-icons/mdi/database-alert-outline';
import exportVariant from '@iconify-icons/mdi/export-variant';
import fileAlertOutline from '@iconify-icons/mdi/file-alert-outline';
import fileDocumentOutline from '@iconify-icons/mdi/file-document-outline';
import fileExportOutline from '@iconify-icons/mdi/file-export-outline';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import folderDownloadOutline from '@iconify-icons/mdi/folder-download-outline';
import folderZipOutline from '@iconify-icons/mdi/folder-zip-outline';
import heart from '@iconify-icons/mdi/heart';
import heartOutline from '@iconify-icons/mdi/heart-outline';
import history from '@iconify-icons/mdi/history';
import horseVariant from '@iconify-icons/mdi/horse-variant';
import horseshoe from '@iconify-icons/mdi/horseshoe';
import imageFilterHdr from '@iconify-icons/mdi/image-filter-hdr';
import imageMultipleOutline from '@iconify-icons/mdi/image-multiple-outline';
import imageOffOutline from '@iconify-icons/mdi/image-off-outline';
import imageOutline from '@iconify-icons/mdi/image-outline';
import informationOutline from '@iconify-icons/mdi/information-outline';
import lockOpenVariantOutline from '@iconify-icons/mdi/lock-open-variant-outline';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import lungs from '@iconify-icons/mdi/lungs';
import magnify from '@iconify-icons/mdi/magnify';
import minus from '@iconify-icons/mdi/minus';
import needle from '@iconify-icons/mdi/needle';
import noteTextOutline from '@iconify-icons/mdi/note-text-outline';
import notebookEditOutline from '@iconify-icons/mdi/notebook-edit-outline';
import openInNew from '@iconify-icons/mdi/open-in-new';
import paletteOutline from '@iconify-icons/mdi/palette-outline';
import pencilLockOutline from '@iconify-icons/mdi/pencil-lock-outline';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import phone from '@iconify-icons/mdi/phone';
import phonePlusOutline from '@iconify-icons/mdi/phone-plus-outline';
import pill from '@iconify-icons/mdi/pill';
import plus from '@iconify-icons/mdi/plus';
import printerOutline from '@iconify-icons/mdi/printer-outline';
import radioboxBlank from '@iconify-icons/mdi/radiobox-blank';
import refresh from '@iconify-icons/mdi/refresh';
import repeat from '@iconify-icons/mdi/repeat';
import rotate3dVariant from '@iconify-icons/mdi/rotate-3d-variant';
import rotateLeft from '@iconify-icons/mdi/rotate-left';
import rotateRight from '@iconify-icons/mdi/rotate-right';
import ruler from '@iconify-icons/mdi/ruler';
import shareVariantOutline from '@iconify-icons/mdi/share-variant-outline';
import shieldCheckOutline from '@iconify-icons/mdi/shield-check-outline';
import shieldLockOutline from '@iconify-icons/mdi/shield-lock-outline';
import starOutline from '@iconify-icons/mdi/star-outline';
import stethoscope from '@iconify-icons/mdi/stethoscope';
import storeOffOutline from '@iconify-icons/mdi/store-off-outline';
import swapHorizontal from '@iconify-icons/mdi/swap-horizontal';
import ticketConfirmationOutline from '@iconify-icons/mdi/ticket-confirmation-outline';
import timelineClockOutline from '@iconify-icons/mdi/timeline-clock-outline';
import timerOutline from '@iconify-icons/mdi/timer-outline';
import trashCanOutline from '@iconify-icons/mdi/trash-can-outline';
import unfoldMoreHorizontal from '@iconify-icons/mdi/unfold-more-horizontal';
import water from '@iconify-icons/mdi/water';
import wifiOff from '@iconify-icons/mdi/wifi-off';

/** The Material Design Icons in use. The font of the whole set would add 1.5 MB to the app. */
export const ICONS = {
  'account-group-outline': accountGroupOutline,
  alarm,
  alert,
  'alert-circle': alertCircle,
  'alert-circle-outline': alertCircleOutline,
  'alert-outline': alertOutline,
  'archive-outline': archiveOutline,
  'arrow-up': arrowUp,
  'backup-restore': backupRestore,
  'bell-cog-outline': bellCogOutline,
  'bell-off-outline': bellOffOutline,
  'bell-outline': bellOutline,
  'bell-ring-outline': bellRingOutline,
  'book-open-page-variant-outline': bookOpenPageVariantOutline,
  'book-open-variant': bookOpenVariant,
  'calendar-blank-outline': calendarBlankOutline,
  'calendar-check-outline': calendarCheckOutline,
  'calendar-edit': calendarEdit,
  'calendar-heart': calendarHeart,
  'calendar-month-outline': calendarMonthOutline,
  'calendar-remove-outline': calendarRemoveOutline,
  'camera-outline': cameraOutline,
  cellphone,
  'cellphone-arrow-down': cellphoneArrowDown,
  'cellphone-check': cellphoneCheck,
  'certificate-outline': certificateOutline,
  'chart-line': chartLine,
  check,
  'check-circle': checkCircle,
  'check-circle-outline': checkCircleOutline,
  'check-decagram': checkDecagram,
  'checkbox-blank-circle-outline': checkboxBlankCircleOutline,
  'chevron-down': chevronDown,
  'chevron-left': chevronLeft,
  'chevron-right': chevronRight,
  'circle-medium': circleMedium,
  'clipboard-text-outline': clipboardTextOutline,
  'clock-outline': clockOutline,
  close,
  'cloud-outline': cloudOutline,
  'cloud-upload-outline': cloudUploadOutline,
  'content-save-alert-outline': contentSaveAlertOutline,
  creation,
  'database-alert-outline': databaseAlertOutline,
  'export-variant': exportVariant,
  'file-alert-outline': fileAlertOutline,
  'file-document-outline': fileDocumentOutline,
  'file-export-outline': fileExportOutline,
  'flag-outline': flagOutline,
  'folder-download-outline': folderDownloadOutline,
  'folder-zip-outline': folderZipOutline,
  heart,
  'heart-outline': heartOutline,
  history,
  'horse-variant': horseVariant,
  horseshoe,
  'image-filter-hdr': imageFilterHdr,
  'image-multiple-outline': imageMultipleOutline,
  'image-off-outline': imageOffOutline,
  'image-outline': imageOutline,
  'information-outline': informationOutline,
  'lock-open-variant-outline': lockOpenVariantOutline,
  'lock-outline': lockOutline,
  lungs,
  magnify,
  minus,
  needle,
  'note-text-outline': noteTextOutline,
  'notebook-edit-outline': notebookEditOutline,
  'open-in-new': openInNew,
  'palette-outline': paletteOutline,
  'pencil-lock-outline': pencilLockOutline,
  'pencil-outline': pencilOutline,
  phone,
  'phone-plus-outline': phonePlusOutline,
  pill,
  plus,
  'printer-outline': printerOutline,
  'radiobox-blank': radioboxBlank,
  refresh,
  repeat,
  'rotate-3d-variant': rotate3dVariant,
  'rotate-left': rotateLeft,
  'rotate-right': rotateRight,
  ruler,
  'share-variant-outline': shareVariantOutline,
  'shield-check-outline': shieldCheckOutline,
  'shield-lock-outline': shieldLockOutline,
  'star-outline': starOutline,
  stethoscope,
  'store-off-outline': storeOffOutline,
  'swap-horizontal': swapHorizontal,
  'ticket-confirmation-outline': ticketConfirmationOutline,
  'timeline-clock-outline': timelineClockOutline,
  'timer-outline': timerOutline,
  'trash-can-outline': trashCanOutline,
  'unfold-more-horizontal': unfoldMoreHorizontal,
  water,
  'wifi-off': wifiOff,
};
