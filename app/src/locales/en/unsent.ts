export const unsent = {
  title: 'Unsent changes',
  failed: 'Needs your attention',
  queued: 'Waiting to be sent',
  queuedNote:
    'These are safe on this phone and go by themselves once there is a connection. A receipt counts for points on the day it arrives.',
  sendNow: 'Send now',
  none: 'Everything has been sent.',
  more: 'And {{count}} more',
  deleting: 'To be deleted',
  on: 'On',
  off: 'Off',
  behind: 'Not synced',
  order: 'Order of categories',
  updateNeeded:
    'Update the app to see everything. Some records, and their amounts, are left out here.',
  conflict: {
    changed:
      'This was also changed on another phone. Which do you want to keep?',
    changedBeforeDelete:
      'You deleted this, but it has been changed on another phone. Do you still want to delete it?',
    deleted:
      'You changed this, but it has been deleted on another phone. Do you want to keep it?',
    mine: 'On this phone',
    theirs: 'On the other phone',
    keepMine: "Keep this phone's",
    keepTheirs: "Keep the other phone's",
    keep: 'Keep it',
    remove: 'Delete it',
    gone: 'Deleted',
  },
  fields: {
    empty: 'None',
    yes: 'Yes',
    no: 'No',
    icon: 'Icon',
  },
  restore: {
    notice_one:
      'Our server was restored from a backup, and lacks {{count}} change that this phone has.',
    notice_other:
      'Our server was restored from a backup, and lacks {{count}} changes that this phone has.',
    review: 'Review',
    title: 'Only on this phone',
    note: 'Entries that you send back earn no points, and may no longer have their photos.',
    send: 'Send them back',
    discard: 'Discard them',
    discardTitle: 'Discard these changes?',
    discardNote:
      'This phone may have the only copy. Your book will stay as the server has it.',
  },
};
