// The emulated phone's display, from the variables that docs/development.md lists.
export const DISPLAY = {
  width: Number(process.env.SCREEN_WIDTH ?? 390),
  height: Number(process.env.SCREEN_HEIGHT ?? 844),
  pixelRatio: Number(process.env.SCREEN_SCALE ?? 1),
  textScale: Number(process.env.TEXT_SCALE ?? 1),
};
