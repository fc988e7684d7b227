/** Returns the channels of "#rrggbb", each from 0 to 255. */
export function parseHexChannels(hex: string): [red: number, green: number, blue: number] {
  const parseChannel = (start: number): number => parseInt(hex.slice(start, start + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}
