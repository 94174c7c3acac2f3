import { memberColors, palette, productColors } from '../constants/theme';

export function getProductTint(color) {
  return productColors.find((entry) => entry.color === color)?.tint ?? palette.inset;
}

/** Returns the default color of the product at `index`, cycling through the palette. */
export function getDefaultProductColor(index) {
  return productColors[index % productColors.length].color;
}

export function getMemberColors(position) {
  return memberColors[position % memberColors.length];
}
