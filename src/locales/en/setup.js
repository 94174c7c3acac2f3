export default { errors: { product_limit: 'A booth holds up to {{maxCount, integer}} items.' } };
