export default { stats: { segments: { sales: 'Sales', settlement: 'Settlement' } } };
