export default {
  recovery: {
    causes: {
      database_damaged: {
        title: 'Your data file is damaged',
        message: 'Wanpan has deleted nothing. If Retry does not help, share the file to keep a copy for repair.',
      },
      database_too_new: { title: 'Update Wanpan', message: '$t(errors.database_too_new)' },
      storage_full: { title: 'Not enough storage', message: '$t(errors.storage_full)' },
      unknown: {
        title: 'Could not open your data',
        message: 'Wanpan has deleted nothing. Tap Retry, or restart your phone and open the app again.',
      },
    },
    share: 'Share data file',
    shareFailed: 'Could not share the file',
    nothingDeleted: 'Nothing was deleted. Please try again.',
    startNew: {
      action: 'Start with new data',
      title: 'Start with new data?',
      message:
        'Wanpan will open with no booths, and you can restore a backup there. The current file stays on this phone under another name. To have it repaired, share it first.',
      confirm: 'Start new',
      failed: 'Could not start with new data',
    },
  },
};
