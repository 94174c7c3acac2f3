export default {
  stats: {
    segments: { sales: '매출', settlement: '정산' },
    dayFilterTitle: '기간 선택',
    revenue: '매출',
    byItem: '굿즈별 매출',
    soldCount: '{{count, integer}}개',
    deleted: '삭제됨',
    chart: {
      description: '누적 매출 그래프. {{start}}부터 {{end}}까지 {{revenue, won}}',
      until: '{{time}}까지',
      showAll: '전체 굿즈 보기',
      tooFewSales: '판매가 2건 이상이면 그래프가 나와요.',
      tooFewProductSales: '이 굿즈의 판매가 2건 이상이면 그래프가 나와요.',
    },
    sum: {
      toggle: '선택 합계',
      selectAll: '전체 선택',
      clear: '선택 해제',
      hint: '합산할 굿즈를 골라 주세요',
      selectedCount: '{{count, integer}}종 선택',
    },
    empty: {
      title: '아직 판매가 없어요',
      message: '첫 판매를 하면 매출과 그래프, 인기 굿즈를 여기서 볼 수 있어요.',
      action: '판매 시작하기',
    },
    emptyDay: {
      title: '이날은 판매가 없어요',
      message: '취소한 판매는 집계하지 않아요.',
      action: '전체 기간 보기',
    },
  },
};
