/** Upper bounds of the advance widths of Barlow Condensed, SemiBold to ExtraBold Italic. The first match applies. */
const CHARACTER_WIDTHS = [
  {pattern: /[ ',.;Iijl|·]/, widthEm: 0.25},
  {pattern: /[!()1:frt-]/, widthEm: 0.34},
  {pattern: /[#%&@MWmwÆæØŒœŴŵ]/, widthEm: 0.78},
  {pattern: /[a-z]/, widthEm: 0.45},
  {pattern: /[ -~À-ž]/, widthEm: 0.52},
];

/** Emoji and other scripts come from a system font. */
const FALLBACK_WIDTH_EM = 1.35;

/** Returns an upper bound of the width of `text` in Barlow Condensed. It measures nothing, so every phone agrees. */
export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += CHARACTER_WIDTHS.find(({pattern}) => pattern.test(character))?.widthEm ?? FALLBACK_WIDTH_EM;
  }
  return widthEm;
}
