export default { stats: { segments: { sales: '매출', settlement: '정산' } } };
