export function scaleSize({ width, height }, scale) {
  return { width: width * scale, height: height * scale };
}

/** Positions a view over `box`, which is in canvas units. */
export function getBoxStyle(box, scale) {
  return {
    position: 'absolute',
    left: (box.x - box.width / 2) * scale,
    top: (box.y - box.height / 2) * scale,
    ...scaleSize(box, scale),
  };
}
