export default { errors: { product_limit: '굿즈는 부스마다 {{maxCount, integer}}종까지 등록할 수 있어요.' } };
