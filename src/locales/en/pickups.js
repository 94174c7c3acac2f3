export default {
  datePatterns: { timeWithDate: 'h:mm a, MMM d' },
  pickups: {
    photographQr: 'Photograph QR',
    statuses: { pending: 'Pending', handed: 'Handed over' },
    filters: {
      all: 'All {{pickupCount, integer}}',
      pending: 'Pending {{pickupCount, integer}}',
      handed: 'Handed over {{pickupCount, integer}}',
    },
    list: {
      search: 'Search codes and notes',
      openDetails: 'Details of {{code}}',
      handOverHint: 'Marks this order as handed over.',
    },
    empty: {
      all: {
        title: 'No pickups yet',
        message: 'Photograph each buyer’s pre-order QR, and no order is handed over twice.',
      },
      readOnly: { title: 'No pickups', message: 'No pre-order QR was scanned at this booth.' },
      pending: { title: 'Nothing pending', message: 'Every scanned order has been handed over.' },
      handed: { title: 'Nothing handed over yet', message: 'Tap a pending pickup when the buyer has their goods.' },
      search: {
        title: 'No matching pickups',
        message: 'Try the last few characters of the code, or a word in a note.',
      },
    },
    camera: {
      shutter: 'Take photo',
      torch: 'Torch',
      chooseCode: 'Which code is the pickup?',
      hints: {
        starting: 'Starting the camera…',
        ready: 'Frame the QR and take a photo',
        reading: 'Reading the QR…',
        noCode: 'No QR found, retake',
      },
      allow: 'Allow camera',
      openSettings: 'Open Settings',
      undetermined: {
        title: 'Read pickup QRs with the camera',
        message: 'Each photo is read on this phone and deleted right away.',
      },
      denied: {
        title: 'Camera access needed',
        message: 'Wanpan needs the camera to read pickup QRs. Each photo is deleted right after it is read.',
      },
      blocked: {
        title: 'Camera access is off',
        message: 'Wanpan needs the camera to read pickup QRs. Turn on Camera in Settings, then come back.',
      },
      unavailable: {
        title: 'No camera available',
        message: 'This device has no camera, or another app is using it. You can type the code instead.',
      },
    },
    typeCode: {
      title: 'Type a code',
      label: 'Pickup code',
      hint: 'For a buyer with no QR, enter the order number on their pre-order form.',
      required: 'Enter a code.',
    },
    duplicate: {
      title: 'Already scanned',
      pending: 'This order was scanned at {{time}} and is still pending.',
      handed: 'This order was handed over at {{time}}.',
      openRecord: 'Open record',
      scanAnother: 'Scan another',
    },
    details: {
      title: 'Pickup details',
      scannedAt: 'Scanned {{time}}',
      fullCode: 'Full code',
      note: 'Note',
      notePlaceholder: 'The buyer’s name, or when they will be back',
      saveNote: 'Save note',
      viewOrder: 'View order',
      handOver: 'Hand over',
      keepPending: 'Keep pending',
      markPending: 'Mark as pending',
    },
    delete: {
      title: 'Delete this pickup?',
      message: 'Its note is deleted too, and scanning this code again will give no warning.',
    },
    toasts: {
      handed: 'Order handed over',
      pending: 'Marked as pending',
      noteSaved: 'Note saved',
      deleted: 'Pickup deleted',
      linkFailed: 'Could not open the order',
      linkFailedHint: 'Press and hold the full code to copy it.',
      settingsFailed: 'Could not open Settings',
      settingsFailedHint: 'Find Wanpan in your phone’s settings and turn on Camera.',
    },
  },
  errors: { pickup_code_too_long: 'A pickup code can have at most {{maxLength, integer}} characters.' },
};
