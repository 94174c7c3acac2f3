export default {
  offers: {
    tierTerms: '{{qty, integer}}개 {{price, won}}',
    bundleTerms: '{{qty, integer}}종 세트 {{price, won}}',
  },
};
