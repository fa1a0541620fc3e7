/** Returns SVG path data for a circle at each center. One path mounts faster than many circles. */
export function buildDotsPath(
  centers: readonly { x: number; y: number }[],
  radius: number,
): string {
  const arc = `a${radius},${radius} 0 1 0`;
  return centers
    .map(({ x, y }) => `M${x - radius},${y} ${arc} ${2 * radius},0 ${arc} ${-2 * radius},0`)
    .join(' ');
}
