export default {
  recovery: {
    causes: {
      database_damaged: {
        title: '데이터 파일이 손상됐어요',
        message: '파일은 지우지 않았어요. 다시 시도해도 안 되면 복구할 수 있게 파일을 공유해 보관해 주세요.',
      },
      database_too_new: { title: '업데이트가 필요해요', message: '$t(errors.database_too_new)' },
      storage_full: { title: '저장 공간을 비워 주세요', message: '$t(errors.storage_full)' },
      unknown: {
        title: '데이터를 열지 못했어요',
        message: '파일은 지우지 않았어요. 다시 시도하거나 휴대폰을 껐다 켠 뒤 앱을 열어 주세요.',
      },
    },
    share: '데이터 파일 공유',
    shareFailed: '파일을 공유하지 못했어요',
    nothingDeleted: '지워진 것은 없어요. 다시 시도해 주세요.',
    startNew: {
      action: '새 데이터로 시작',
      title: '새 데이터로 시작할까요?',
      message:
        '부스가 없는 상태로 열리고, 백업이 있으면 복원할 수 있어요. 지금 파일은 이름만 바꿔 이 휴대폰에 남겨 둬요. 복구를 맡기려면 먼저 공유해 주세요.',
      confirm: '새로 시작',
      failed: '새 데이터로 시작하지 못했어요',
    },
  },
};
