const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(color: string, offset: number): number {
  return Number.parseInt(color.slice(offset, offset + 2), 16);
}

/** The color that results from drawing `top` over `base` at `opacity`. All are `#RRGGBB`. */
export function mixColors(base: string, top: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) =>
    Math.round(readChannel(base, offset) * (1 - opacity) + readChannel(top, offset) * opacity),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
