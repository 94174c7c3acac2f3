export default {
  stats: {
    segments: { sales: 'Sales', settlement: 'Settlement' },
    dayFilterTitle: 'Show sales for',
    revenue: 'Revenue',
    byItem: 'By item',
    soldCount: '{{count, integer}} sold',
    deleted: 'Deleted',
    chart: {
      description: 'Cumulative revenue graph. It starts on {{start}} and reaches {{revenue, won}} on {{end}}.',
      until: 'Until {{time}}',
      showAll: 'Show all items',
      tooFewSales: 'The graph appears after the second sale.',
      tooFewProductSales: 'The graph appears after the second sale of this item.',
    },
    sum: {
      toggle: 'Sum selected',
      selectAll: 'Select all',
      clear: 'Clear',
      hint: 'Check items to add them up',
      selectedCount_one: '{{count, integer}} item selected',
      selectedCount_other: '{{count, integer}} items selected',
    },
    empty: {
      title: 'No sales yet',
      message: 'Revenue, the graph and your best sellers appear here after the first sale.',
      action: 'Start selling',
    },
    emptyDay: {
      title: 'No sales on this day',
      message: 'Voided sales are not counted.',
      action: 'Show all days',
    },
  },
};
