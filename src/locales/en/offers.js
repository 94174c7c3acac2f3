export default {
  offers: {
    tierTerms: '{{qty, integer}} for {{price, won}}',
    bundleTerms: 'Set of {{qty, integer}} for {{price, won}}',
  },
};
